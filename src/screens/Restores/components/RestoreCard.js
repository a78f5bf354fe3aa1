import {
  confirmStaffList,
  needsStaffCheck,
} from '@estatecrew/domain/restores/staffCheck.js';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import Note from '../../../components/ui/Note.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useMember, useProject, useWorkspace } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { openScreen } from '../../../utils/navigate.js';

/** Shows the backup's time until this manager has checked the staff list. */
export default function RestoreCard() {
  const { t } = useTranslation();
  const project = useProject();
  const member = useMember();
  const workspace = useWorkspace();
  const confirmList = useAction(() =>
    workspace.dispatch(confirmStaffList, { recordId: project.id }),
  );
  if (!needsStaffCheck(project, member)) {
    return null;
  }
  const title = t('restores.notice.title');
  const time = formatDateTime(project.lastRestore.backupAt, project.timeZone);
  return (
    <Card role="region" aria-label={title} title={title} icon="alert-circle">
      <AppText>{t('restores.notice.backupTime', { time })}</AppText>
      <Note text={t('restores.notice.staffHint')} />
      <Row wraps>
        <Button
          grow
          variant="secondary"
          label={t('commands.confirmStaffList')}
          onPress={confirmList}
        />
        <Button
          grow
          label={t('restores.notice.openStaff')}
          onPress={() => openScreen('Staff')}
        />
      </Row>
    </Card>
  );
}
