import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import FactList from '../../components/lists/FactList.js';
import {
  describeDifference,
  listMethodOptions,
} from '../../components/records/fees/feeText.js';
import ReceiptsCard from '../../components/records/payments/ReceiptsCard.js';
import AppText from '../../components/ui/AppText.js';
import Badge from '../../components/ui/Badge.js';
import Card from '../../components/ui/Card.js';
import Note from '../../components/ui/Note.js';
import { useMemberName } from '../../hooks/useMemberName.js';
import { useProject } from '../../store/context.js';
import { formatDateTime } from '../../utils/dates.js';
import { formatAmount } from '../../utils/money.js';

function HandoverDetail({ handover }) {
  const { t } = useTranslation();
  const project = useProject();
  const getMemberName = useMemberName();
  const { cash: cashCents, ...otherTotals } = handover.totals;
  return (
    <Screen
      title={t('screens.HandoverDetail')}
      subtitle={formatDateTime(handover.createdAt, project.timeZone)}
    >
      <Card>
        <View>
          <Row isSpread wraps>
            <AppText variant="overline">{t('fees.handover.counted')}</AppText>
            <Badge {...describeDifference(handover.differenceCents, project)} />
          </Row>
          <AppText variant="figure">
            {formatAmount(handover.countedCents, project)}
          </AppText>
        </View>
        <FactList
          facts={[
            [t('fees.handover.expected'), formatAmount(cashCents, project)],
            ...listMethodOptions()
              .filter(({ value }) => otherTotals[value])
              .map(({ value, label }) => [
                label,
                formatAmount(otherTotals[value], project),
              ]),
            [t('fees.fields.collector'), getMemberName(handover.collectorId)],
            [t('fees.handover.countedBy'), getMemberName(handover.managerId)],
          ]}
        />
        {handover.note && <Note text={handover.note} />}
      </Card>
      <ReceiptsCard
        filter={{ handoverId: handover.id }}
        title={t('fees.handover.entries', { count: handover.entryCount })}
        emptyText={t('fees.handover.entriesUnavailable')}
      />
    </Screen>
  );
}

export default function HandoverDetailScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="handovers"
      id={params.id}
      title={t('screens.HandoverDetail')}
    >
      {handover => <HandoverDetail handover={handover} />}
    </RecordLoader>
  );
}
