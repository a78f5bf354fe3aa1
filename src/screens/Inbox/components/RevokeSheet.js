import { revokeReportLink } from '@estatecrew/domain/inbox/reportLinks.js';
import ConfirmEachSheet from '../../../components/sheets/ConfirmEachSheet.js';

export default function RevokeSheet(props) {
  return (
    <ConfirmEachSheet
      {...props}
      command={revokeReportLink}
      labelKey="posters.revoke"
    />
  );
}
