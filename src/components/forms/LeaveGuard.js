import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardSheet } from '../sheets/Sheet.js';

/** Asks before navigation removes the screen while `form` has unsaved input. */
export default function LeaveGuard({ form }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(form.hasUnsavedInput, ({ data }) =>
    setBlockedAction(data.action),
  );
  return (
    blockedAction && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
