import {
  isAccurate,
  isInRange,
  listUncheckedCheckpoints,
} from '@estatecrew/domain/patrol/rules.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet.js';
import DeferredContent from '../../../components/layout/DeferredContent.js';
import ListRow from '../../../components/lists/ListRow.js';
import Screen from '../../../components/layout/Screen.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePatrolStore } from '../../../hooks/usePatrolStore.js';
import { useProject } from '../../../store/context.js';
import { formatTime } from '../../../utils/dates.js';
import ActiveCheckpoints, { openIssueForm } from './ActiveCheckpoints.js';
import RouteMap from './RouteMap.js';
import RunOrders from './RunOrders.js';
import RunStatistics from './RunStatistics.js';
import { formatMeters } from '../../../components/records/patrol/runText.js';
import TrackingNotes from './TrackingNotes.js';
import { useCheckIn } from '../hooks/useCheckIn.js';

const MEASURE_INTERVAL_MS = 3000;

function describeAccuracy(t, fix) {
  if (!fix) {
    return t('patrol.noFix');
  }
  const accuracy = formatMeters(fix.accuracyM);
  return isAccurate(fix)
    ? t('patrol.accuracy', { accuracy })
    : t('patrol.poorAccuracy', { accuracy });
}

export default function ActiveRun({ run }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const { tracker, isLoaded, fix, steps } = usePatrolStore(
    useShallow(state => state),
  );
  const now = useNow(MEASURE_INTERVAL_MS);
  const track = useMemo(
    () => (isLoaded ? tracker.measureRun(run, now) : null),
    [tracker, isLoaded, run, now],
  );
  const { checkIn, isLocating, checkInSheet } = useCheckIn(run);
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);
  const finishRun = useAction(() => tracker.finishRun(run));
  const unchecked = listUncheckedCheckpoints(run);

  function getTone(checkpoint) {
    if (!unchecked.includes(checkpoint)) {
      return 'green';
    }
    return fix && isInRange(checkpoint, fix) ? 'blue' : 'grey';
  }

  return (
    <Screen
      title={run.routeName}
      subtitle={t('patrol.started', {
        time: formatTime(run.startedAt, timeZone),
      })}
      actions={[
        {
          icon: 'warning-outline',
          label: t('patrol.reportIncident'),
          onPress: () => openIssueForm(run),
        },
      ]}
      footer={
        unchecked.length > 0 ? (
          <>
            <Button
              grow
              variant="secondary"
              icon="flag-outline"
              label={t('patrol.finish')}
              onPress={() => setIsConfirmingFinish(true)}
            />
            <Button
              grow={3}
              icon="location"
              label={t('patrol.checkIn')}
              isBusy={isLocating}
              onPress={() => checkIn()}
            />
          </>
        ) : (
          <Button
            grow
            icon="flag"
            label={t('patrol.finish')}
            onPress={finishRun}
          />
        )
      }
    >
      <TrackingNotes run={run} />
      <RouteMap
        checkpoints={run.checkpoints}
        getTone={getTone}
        trackSegments={track?.segments}
        position={fix}
      />
      <RunStatistics
        coveragePct={run.coveragePct}
        steps={steps}
        distanceM={track?.distanceM ?? null}
      >
        <AppText variant="caption" style={styles.accuracy}>
          {describeAccuracy(t, fix)}
        </AppText>
      </RunStatistics>
      <DeferredContent>
        <ActiveCheckpoints run={run} fix={fix} onCheckIn={checkIn} />
        <RunOrders run={run} />
      </DeferredContent>
      {checkInSheet}
      {isConfirmingFinish && (
        <ConfirmSheet
          title={t('patrol.finishEarly.title')}
          message={t('patrol.finishEarly.message')}
          confirmLabel={t('patrol.finishEarly.confirm')}
          cancelLabel={t('patrol.finishEarly.cancel')}
          onConfirm={() => tracker.finishRun(run)}
          onClose={() => setIsConfirmingFinish(false)}
        >
          {unchecked.map(({ id, name }) => (
            <ListRow
              key={id}
              icon="location-outline"
              tone="amber"
              title={name}
            />
          ))}
        </ConfirmSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ accuracy: { textAlign: 'center' } });
