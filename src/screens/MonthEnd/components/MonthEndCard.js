import { addMonths, toMonth } from '@estatecrew/domain/core/months.js';
import { toLocalDate } from '@estatecrew/domain/core/time.js';
import { useTranslation } from 'react-i18next';
import AgendaCard from '../../../components/lists/AgendaCard.js';
import AgendaRow from '../../../components/lists/AgendaRow.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useProject } from '../../../store/context.js';
import { openScreen } from '../../../utils/navigate.js';
import { useUnbilledPeriods } from '../hooks/useStepStatuses.js';
import { formatStepTitle } from '../utils/stepText.js';

/** The earliest month to bill and the month to close, in a community with standing charges. */
export default function MonthEndCard() {
  const { t } = useTranslation();
  const { closedThroughPeriod, timeZone } = useProject();
  const charges = useRecords('charges', { filter: { archivedAt: null } });
  const [period] = useUnbilledPeriods();
  const lastPeriod = addMonths(useToday(), -1);
  const steps = [
    period && {
      title: formatStepTitle('monthEnd.billing.title', period),
      icon: 'receipt-outline',
      // This month starts at the first open step, since readings and transfers change its bills.
      params: period > lastPeriod ? {} : { step: 'billing', billing: period },
    },
    lastPeriod > (closedThroughPeriod ?? '') &&
      charges.some(
        ({ createdAt }) =>
          toMonth(toLocalDate(createdAt, timeZone)) <= lastPeriod,
      ) && {
        title: formatStepTitle('monthEnd.closing.title', lastPeriod),
        icon: 'lock-closed-outline',
        params: { step: 'closing' },
      },
  ].filter(Boolean);
  return (
    steps.length > 0 && (
      <AgendaCard title={t('screens.MonthEnd')}>
        {steps.map(({ params, ...row }) => {
          const onPress = () => openScreen('MonthEnd', params);
          return (
            <AgendaRow
              {...row}
              key={row.icon}
              tone="green"
              action={{ label: t('desk.board.open'), onPress }}
              onPress={onPress}
            />
          );
        })}
      </AgendaCard>
    )
  );
}
