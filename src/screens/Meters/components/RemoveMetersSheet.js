import { editMeter } from '@estatecrew/domain/meters/meterCommands.js';
import ConfirmEachSheet from '../../../components/sheets/ConfirmEachSheet.js';

export default function RemoveMetersSheet(props) {
  return (
    <ConfirmEachSheet
      {...props}
      command={editMeter}
      payload={{ isArchived: true }}
      titleKey={'meters.removeTitle'}
      messageKey={'meters.removeMessage'}
      labelKey={'meters.remove'}
    />
  );
}
