import { withdrawDocument } from '@estatecrew/domain/documents/commands.js';
import ConfirmEachSheet from '../../../components/sheets/ConfirmEachSheet.js';

export default function WithdrawSheet(props) {
  return (
    <ConfirmEachSheet
      {...props}
      command={withdrawDocument}
      labelKey="documents.withdraw"
    />
  );
}
