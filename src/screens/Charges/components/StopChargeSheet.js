import { editCharge } from '@estatecrew/domain/charges/charges.js';
import ConfirmEachSheet from '../../../components/sheets/ConfirmEachSheet.js';

export default function StopChargeSheet(props) {
  return (
    <ConfirmEachSheet
      {...props}
      command={editCharge}
      payload={{ isArchived: true }}
      titleKey={'charges.stopTitle'}
      messageKey={'charges.stopMessage'}
      labelKey={'charges.stop'}
    />
  );
}
