import { withdrawNotice } from '@estatecrew/domain/notices/notices.js';
import ConfirmEachSheet from '../../../components/sheets/ConfirmEachSheet.js';

export default function WithdrawSheet(props) {
  return (
    <ConfirmEachSheet
      {...props}
      command={withdrawNotice}
      titleKey={'notices.withdrawTitle'}
      messageKey={'notices.withdrawMessage'}
      labelKey={'notices.withdraw'}
    />
  );
}
