import { withdrawNotice } from '@estatecrew/domain/notices/notices.js';
import ConfirmEachSheet from '../../../components/sheets/ConfirmEachSheet.js';

export default function WithdrawSheet(props) {
  return (
    <ConfirmEachSheet
      {...props}
      command={withdrawNotice}
      labelKey="notices.withdraw"
    />
  );
}
