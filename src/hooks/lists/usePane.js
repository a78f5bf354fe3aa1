import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import Pane from '../../components/layout/Pane.js';
import { findScreen, getRecordScreen } from '../../utils/screenRegistry.js';

/**
 * For a screen that declares a `pane`: the element that shows the record in its
 * parameter `id`, and the RecordTable props that open and close it.
 */
export function usePane() {
  const { setParams } = useNavigation();
  const { name, params } = useRoute();
  const onClose = useCallback(
    () => setParams({ id: undefined, entity: undefined }),
    [setParams],
  );
  const { pane } = findScreen(name);
  const screenName = pane === true ? getRecordScreen(params?.entity) : pane;
  const openId = params?.id;
  return screenName
    ? {
        pane: openId ? (
          <Pane screenName={screenName} id={openId} onClose={onClose} />
        ) : null,
        tableProps: { openId, onOpen: ({ id }) => setParams({ id }), onClose },
      }
    : {};
}
