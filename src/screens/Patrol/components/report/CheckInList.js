import { getDistanceM } from '@estatecrew/domain/patrol/rules.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../../../components/ui/Badge.js';
import Card from '../../../../components/ui/Card.js';
import PhotoGrid from '../../../../components/photos/PhotoGrid.js';
import { useProject } from '../../../../store/context.js';
import { formatTime } from '../../../../utils/dates.js';
import { joinParts } from '../../../../utils/text.js';
import CheckpointRow from '../CheckpointRow.js';
import {
  describeReceipt,
  formatMeters,
} from '../../../../components/records/patrol/runText.js';

function CheckInRow({ run, checkpoint, index }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const checkIns = run.checkIns.filter(
    ({ checkpointId }) => checkpointId === checkpoint.id,
  );
  const photoKeys = checkIns.flatMap(({ photoKey }) => photoKey ?? []);

  function describeVerification(checkIn) {
    if (!checkIn.isPositionVerified) {
      return t('patrol.proof.unverified');
    }
    const distance = formatMeters(getDistanceM(checkpoint, checkIn));
    return checkIn.isByLabel
      ? t('patrol.proof.label')
      : t('patrol.proof.position', { distance });
  }

  const lines = checkIns.map(checkIn =>
    joinParts(
      checkIns.length > 1 && formatTime(checkIn.at, timeZone),
      describeVerification(checkIn),
      checkIn.isMocked && t('patrol.mocked'),
      checkIn.issueOrderId && t('patrol.issueReported'),
      describeReceipt(checkIn.at, checkIn.receivedAt, timeZone),
    ),
  );
  return (
    <CheckpointRow
      checkpoint={checkpoint}
      index={index}
      hint={lines.join('\n') || (checkpoint.isIndoor && t('routes.indoor'))}
      accessory={
        checkIns.length > 0 ? (
          <Badge
            tone="green"
            icon="checkmark"
            label={formatTime(checkIns[0].at, timeZone)}
          />
        ) : (
          run.status === 'done' && (
            <Badge tone="red" icon="close" label={t('patrol.skipped')} />
          )
        )
      }
    >
      {photoKeys.length > 0 && <PhotoGrid photoKeys={photoKeys} />}
    </CheckpointRow>
  );
}

export default function CheckInList({ run }) {
  const { t } = useTranslation();
  return (
    <Card title={t('routes.checkpoints')} icon="location">
      <View>
        {run.checkpoints.map((checkpoint, index) => (
          <CheckInRow key={checkpoint.id} {...{ run, checkpoint, index }} />
        ))}
      </View>
    </Card>
  );
}
