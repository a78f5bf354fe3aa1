import { isManager } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import InfoRow from '../../components/ui/InfoRow.js';
import LoadState from '../../components/layout/LoadState.js';
import Screen from '../../components/layout/Screen.js';
import { useMember, useProject, useRecord } from '../../store/context.js';
import { formatDateTime } from '../../utils/dates.js';
import { callPhone } from '../../utils/phoneCalls.js';
import MemberActions from './components/MemberActions.js';
import MemberSummary from '../../components/account/MemberSummary.js';

export default function MemberDetailScreen({ route }) {
  const { t } = useTranslation();
  const project = useProject();
  const viewer = useMember();
  const member = useRecord('members', route.params?.id);
  return (
    <Screen
      title={t('screens.MemberDetail')}
      subtitle={project.name}
      footer={
        member?.phone &&
        member.id !== viewer.id && (
          <Button
            grow
            variant="secondary"
            icon="call-outline"
            label={t('staff.call')}
            onPress={() => callPhone(member.phone)}
          />
        )
      }
    >
      {member ? (
        <Card>
          <MemberSummary member={member} />
          <InfoRow
            icon="calendar-outline"
            text={
              member.joinedAt &&
              t('staff.joinedAt', {
                time: formatDateTime(member.joinedAt, project.timeZone),
              })
            }
          />
        </Card>
      ) : (
        <LoadState error={{ code: 'not_found' }} />
      )}
      {member && isManager(viewer) && <MemberActions member={member} />}
    </Screen>
  );
}
