import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AmountRow from '../../../components/lists/AmountRow.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import { useProject } from '../../../store/context.js';
import { formatDateTime } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';

/** The corrections and the handover of the recovered receipt `copy`. */
export default function LaterEventsCard({ copy }) {
  const { t } = useTranslation();
  const project = useProject();
  const events = [
    ...copy.corrections.map(correction => ({
      ...correction,
      label: t(`restores.corrections.${correction.kind}`),
    })),
    copy.handover && {
      ...copy.handover,
      amountCents: copy.amountCents,
      label: t('restores.handedOver'),
    },
  ].filter(Boolean);
  return (
    events.length > 0 && (
      <Card title={t('restores.laterEvents')} icon="time">
        {events.map(event => (
          <View key={event.id}>
            <AmountRow
              label={event.label}
              value={formatAmount(event.amountCents, project)}
            />
            <AppText variant="detail">
              {joinParts(
                formatDateTime(event.createdAt, project.timeZone),
                event.receiptNo,
                event.kind === 'application' && event.unitLabel,
                event.managerName,
                event.reason,
              )}
            </AppText>
          </View>
        ))}
      </Card>
    )
  );
}
