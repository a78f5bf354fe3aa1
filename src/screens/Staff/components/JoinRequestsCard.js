import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import ListRow from '../../../components/lists/ListRow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { openScreen } from '../../../utils/navigate.js';

/** Links to Staff while a member is pending. */
export default function JoinRequestsCard() {
  const { t } = useTranslation();
  const members = useRecords('members');
  const count = members.filter(({ status }) => status === 'pending').length;
  return (
    count > 0 && (
      <Card>
        <ListRow
          icon="person-add"
          tone="amber"
          title={t('staff.requests', { count })}
          onPress={() => openScreen('Staff')}
        />
      </Card>
    )
  );
}
