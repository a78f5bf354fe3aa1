import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import ProgressBar from '../../../components/ui/ProgressBar.js';
import Row from '../../../components/layout/Row.js';
import { useIsTracked } from '../../../hooks/usePatrolStore.js';
import { openRecord } from '../../../utils/navigate.js';
import { useAppStore } from '../../../store/context.js';
import { selectActiveRun } from '../../../store/patrolSelectors.js';
import { describeProgress } from '../../../components/records/patrol/runText.js';
import { useCheckIn } from '../hooks/useCheckIn.js';

function RunProgress({ run }) {
  const { t } = useTranslation();
  const { checkIn, isLocating, checkInSheet } = useCheckIn(run);
  const canCheckIn = useIsTracked(run) && run.coveragePct < 100;
  const openRun = () => openRecord('patrolRuns', run.id);
  return (
    <>
      <Card
        onPress={openRun}
        actions={
          canCheckIn ? (
            <Button
              grow
              icon="location"
              label={t('patrol.checkIn')}
              isBusy={isLocating}
              onPress={() => checkIn()}
            />
          ) : (
            <Button
              grow
              icon="walk"
              label={t('patrol.resume')}
              onPress={openRun}
            />
          )
        }
      >
        <Row>
          <Badge
            isUpperCase
            tone="blue"
            icon="walk"
            label={t('patrol.onPatrol')}
          />
        </Row>
        <AppText variant="title">{run.routeName}</AppText>
        <ProgressBar fraction={run.coveragePct / 100} />
        <InfoRow icon="location-outline" text={describeProgress(run)} />
      </Card>
      {checkInSheet}
    </>
  );
}

export default function ActiveRunCard() {
  const run = useAppStore(selectActiveRun);
  return run ? <RunProgress run={run} /> : null;
}
