import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { Dimensions } from 'react-native';
import { TABS } from '../constants/screens.js';
import { WIDE_LAYOUT_WIDTH } from '../constants/theme.js';
import { getRecordScreen, listPaneOwners } from './screenRegistry.js';

export const navigationRef = createNavigationContainerRef();

export const isTabScreen = name => TABS.some(tab => tab.name === name);

export function openScreen(name, params) {
  const current = navigationRef.getCurrentRoute();
  if (isTabScreen(name)) {
    navigationRef.navigate('Tabs', { screen: name, params }, { pop: true });
  } else if (
    current.name !== name ||
    JSON.stringify(current.params) !== JSON.stringify(params)
  ) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

/** Like `openScreen`, but it closes no screen to reach a tab, so Back follows the navigation history. */
export function pushScreen(name, params) {
  if (isTabScreen(name) && !isTabScreen(navigationRef.getCurrentRoute().name)) {
    navigationRef.dispatch(StackActions.push('Tabs', { screen: name, params }));
  } else {
    openScreen(name, params);
  }
}

export const replaceScreen = (name, params) =>
  navigationRef.dispatch(StackActions.replace(name, params));

/** At a desk, opens a record beside the member's first list of `entity`. `getListParams(list)` gives that list's parameters. */
export function openListedRecord(entity, id, getListParams) {
  const { routeNames } = navigationRef.getRootState();
  const list =
    Dimensions.get('window').width >= WIDE_LAYOUT_WIDTH &&
    listPaneOwners(entity).find(
      ({ name }) => isTabScreen(name) || routeNames.includes(name),
    );
  if (list) {
    pushScreen(list.name, {
      ...(getListParams?.(list) ?? list.paneParams),
      id,
    });
  } else {
    openScreen(getRecordScreen(entity), { id });
  }
}

export const openRecord = (entity, id) =>
  navigationRef.getCurrentRoute().name === 'Home'
    ? openListedRecord(entity, id)
    : openScreen(getRecordScreen(entity), { id });

export const goBack = () =>
  navigationRef.canGoBack() ? navigationRef.goBack() : openScreen('Home');
