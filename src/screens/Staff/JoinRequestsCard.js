import { useTranslation } from 'react-i18next';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import { useRecords } from '../../hooks/useRecords.js';
import { openScreen } from '../../navigation/navigate.js';

/** Leads a manager to Staff while someone waits for approval, or while nobody has been invited. */
export default function JoinRequestsCard() {
  const { t } = useTranslation();
  const members = useRecords('members');
  const count = members.filter(({ status }) => status === 'pending').length;
  return (
    (count > 0 || members.length === 1) && (
      <Card>
        <ListRow
          icon="person-add"
          tone={count > 0 ? 'amber' : 'cyan'}
          title={count > 0 ? t('staff.requests', { count }) : t('staff.invite')}
          hint={count === 0 && t('staff.inviteHint')}
          onPress={() => openScreen('Staff')}
        />
      </Card>
    )
  );
}
