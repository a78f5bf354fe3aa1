import { runBilling } from '@estatecrew/domain/charges/runs.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import LoadState from '../../../components/layout/LoadState.js';
import Row from '../../../components/layout/Row.js';
import EmptyState from '../../../components/lists/EmptyState.js';
import Button from '../../../components/ui/Button.js';
import { COLORS, GAP, PAGE_PADDING } from '../../../constants/theme.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useServerCommand } from '../../../hooks/forms/useServerCommand.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useServerData } from '../../../hooks/useServerData.js';
import { useAppStore, useProject } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { formatAmount } from '../../../utils/money.js';
import { openScreen } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';
import MonthStepper from './MonthStepper.js';
import PreviewCard from './PreviewCard.js';
import RunsCard from './RunsCard.js';
import SkippedCard from './SkippedCard.js';

function RunButton({
  preview: { period, createdCount, totalCents },
  onOutdated,
}) {
  const { t } = useTranslation();
  const project = useProject();
  const sendRun = useServerCommand(runBilling);
  const [isBusy, setIsBusy] = useState(false);
  const createBills = useAction(async () => {
    setIsBusy(true);
    try {
      const run = await sendRun({
        payload: { period, expectedCents: totalCents },
      });
      showToast(t('fees.generation.created', { count: run.createdCount }));
      onOutdated();
    } catch (error) {
      setIsBusy(false);
      if (error.code === 'preview_outdated') {
        onOutdated();
      }
      throw error;
    }
  });
  return (
    <Button
      icon="checkmark"
      label={joinParts(
        t('fees.generation.create', { count: createdCount }),
        formatAmount(totalCents, project),
      )}
      isBusy={isBusy}
      onPress={createBills}
    />
  );
}

export default function BillingStep({
  header,
  status: { period },
  onPeriodChange,
}) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const runs = useRecords('billingRuns', {
    filter: { period },
    sort: ['createdAt', 'id'],
    isDescending: true,
  });
  const runsKey = runs.map(({ id, version }) => id + version).join();
  const isQueueEmpty = useAppStore(({ queueItems }) => queueItems.length === 0);
  const {
    data: preview,
    error,
    reload,
  } = useServerData('/billing-preview', { period }, runsKey + isQueueEmpty);
  // After an undo, the same request is a new run and needs a new idempotency key.
  const runButton = preview?.createdCount > 0 && (
    <RunButton
      key={runsKey + preview.totalCents}
      preview={preview}
      onOutdated={reload}
    />
  );
  const hasLines = preview?.charges.length + preview?.createdCount > 0;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {header}
        <Row isSpread wraps>
          <MonthStepper period={period} onChange={onPeriodChange} />
          {isWide && runButton}
        </Row>
        {runs.length > 0 && <RunsCard runs={runs} />}
        {!preview && <LoadState error={error} onRetry={reload} />}
        {hasLines && <PreviewCard preview={preview} />}
        {hasLines && <SkippedCard key={period} preview={preview} />}
        {preview && !hasLines && (
          <EmptyState
            icon="pricetags-outline"
            title={t('monthEnd.billing.nothingDue')}
            hint={t('charges.emptyHint')}
          >
            <Button
              icon="add"
              label={t('commands.createCharge')}
              onPress={() => openScreen('ChargeForm')}
            />
          </EmptyState>
        )}
      </ScrollView>
      {!isWide && runButton && <View style={styles.bar}>{runButton}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP, padding: PAGE_PADDING, paddingTop: GAP },
  bar: {
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: GAP,
    backgroundColor: COLORS.surface,
  },
});
