import { addCheckInPhoto } from '@estatecrew/domain/patrol/checkIns.js';
import {
  findCheckIn,
  getDistanceM,
  isInRange,
} from '@estatecrew/domain/patrol/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import Icon from '../../../components/ui/Icon.js';
import PhotoGrid from '../../../components/photos/PhotoGrid.js';
import Row from '../../../components/layout/Row.js';
import { COLORS } from '../../../constants/theme.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker.js';
import { openScreen } from '../../../utils/navigate.js';
import { useProject, useWorkspace } from '../../../store/context.js';
import { formatTime } from '../../../utils/dates.js';
import CheckpointRow from './CheckpointRow.js';
import { formatMeters } from '../../../components/records/patrol/runText.js';

export const openIssueForm = (run, checkpoint) =>
  openScreen('NewOrder', {
    type: 'public-area',
    sourceRunId: run.id,
    ...(checkpoint && {
      sourceCheckpointId: checkpoint.id,
      locationText: checkpoint.name,
    }),
  });

function CheckpointState({ checkpoint, checkIn, fix }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  if (checkIn) {
    return (
      <Badge
        tone="green"
        icon="checkmark"
        label={formatTime(checkIn.at, timeZone)}
      />
    );
  }
  const distance = fix && formatMeters(getDistanceM(checkpoint, fix));
  if (fix && !checkpoint.isIndoor && isInRange(checkpoint, fix)) {
    return (
      <Badge
        tone="blue"
        icon="locate"
        label={t('patrol.inRange', { distance })}
      />
    );
  }
  return distance && <AppText variant="detail">{distance}</AppText>;
}

/** The checkpoints of the active run. The latest check-in, or a tapped row, shows its actions. */
export default function ActiveCheckpoints({ run, fix, onCheckIn }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { pickPhotos, permissionSheet } = usePhotoPicker();
  const [selection, setSelection] = useState(null);
  const checkInCount = run.checkIns.length;
  const expandedId =
    selection?.checkInCount === checkInCount
      ? selection.id
      : run.checkIns[checkInCount - 1]?.checkpointId;
  const addPhoto = useAction(async checkpointId => {
    const [photoKey] = await pickPhotos('camera', 1);
    if (photoKey) {
      await workspace.dispatch(addCheckInPhoto, {
        recordId: run.id,
        payload: { checkpointId, photoKey },
      });
    }
  });

  const renderActions = (checkpoint, checkIn) => (
    <Row wraps>
      {checkIn?.photoKey && <PhotoGrid photoKeys={[checkIn.photoKey]} />}
      {checkIn && !checkIn.photoKey && (
        <Button
          grow
          variant="pill"
          tone="blue"
          icon="camera-outline"
          label={t('patrol.addPhoto')}
          onPress={() => addPhoto(checkpoint.id)}
        />
      )}
      {!checkIn && (
        <Button
          grow
          variant="pill"
          tone="blue"
          icon={checkpoint.isIndoor ? 'qr-code-outline' : 'location-outline'}
          label={
            checkpoint.isIndoor
              ? t('patrol.scanLabel')
              : t('patrol.checkInHere')
          }
          onPress={() => onCheckIn(checkpoint)}
        />
      )}
      <Button
        grow
        variant="pill"
        tone="amber"
        icon="warning-outline"
        label={t('patrol.reportIssue')}
        onPress={() => openIssueForm(run, checkpoint)}
      />
    </Row>
  );

  return (
    <Card style={styles.card}>
      {run.checkpoints.map((checkpoint, index) => {
        const checkIn = findCheckIn(run, checkpoint.id);
        const isExpanded = checkpoint.id === expandedId;
        return (
          <CheckpointRow
            key={checkpoint.id}
            checkpoint={checkpoint}
            index={index}
            hint={checkpoint.isIndoor && t('routes.indoor')}
            isEmphasized={!checkIn && fix && isInRange(checkpoint, fix)}
            accessory={
              <>
                <CheckpointState {...{ checkpoint, checkIn, fix }} />
                <Icon
                  name={isExpanded ? 'chevron-up' : 'chevron-down'}
                  size={16}
                  color={COLORS.mutedIcon}
                />
              </>
            }
            onPress={() =>
              setSelection({
                checkInCount,
                id: isExpanded ? null : checkpoint.id,
              })
            }
          >
            {isExpanded && renderActions(checkpoint, checkIn)}
          </CheckpointRow>
        );
      })}
      {permissionSheet}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 6 } });
