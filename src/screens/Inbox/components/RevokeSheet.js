import { revokeReportLink } from '@estatecrew/domain/inbox/reportLinks.js';
import ConfirmEachSheet from '../../../components/sheets/ConfirmEachSheet.js';

export default function RevokeSheet(props) {
  return (
    <ConfirmEachSheet
      {...props}
      command={revokeReportLink}
      titleKey={'posters.revokeTitle'}
      messageKey={'posters.revokeMessage'}
      labelKey={'posters.revoke'}
    />
  );
}
