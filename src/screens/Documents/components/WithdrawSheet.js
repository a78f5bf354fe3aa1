import { withdrawDocument } from '@estatecrew/domain/documents/commands.js';
import ConfirmEachSheet from '../../../components/sheets/ConfirmEachSheet.js';

export default function WithdrawSheet(props) {
  return (
    <ConfirmEachSheet
      {...props}
      command={withdrawDocument}
      titleKey={'documents.withdrawTitle'}
      messageKey={'documents.withdrawMessage'}
      labelKey={'documents.withdraw'}
    />
  );
}
