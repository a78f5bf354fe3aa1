import { useCallback, useState } from 'react';
import Pane from '../../components/layout/Pane.js';

/** `usePane` for a list whose open record is not part of the URL. The pane shows the screen `screenName`. */
export function useLocalPane(screenName) {
  const [openId, setOpenId] = useState();
  const onOpen = useCallback(({ id }) => setOpenId(id), []);
  const onClose = useCallback(() => setOpenId(undefined), []);
  return {
    pane: openId ? (
      <Pane screenName={screenName} id={openId} onClose={onClose} />
    ) : null,
    tableProps: { openId, onOpen, onClose },
  };
}
