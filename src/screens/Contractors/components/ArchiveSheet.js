import { editContractor } from '@estatecrew/domain/contractors/contractors.js';
import ConfirmEachSheet from '../../../components/sheets/ConfirmEachSheet.js';

export default function ArchiveSheet(props) {
  return (
    <ConfirmEachSheet
      {...props}
      command={editContractor}
      payload={{ isArchived: true }}
      titleKey={'contractors.archiveTitle'}
      messageKey={'contractors.archiveMessage'}
      labelKey={'contractors.archive'}
    />
  );
}
