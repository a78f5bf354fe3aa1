import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { TABS } from '../constants/screens.js';
import { getRecordScreen } from './screenRegistry.js';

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

export const openRecord = (entity, id) =>
  openScreen(getRecordScreen(entity), { id });

export const goBack = () =>
  navigationRef.canGoBack() ? navigationRef.goBack() : openScreen('Home');
