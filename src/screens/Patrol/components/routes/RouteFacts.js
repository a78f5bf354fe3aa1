import { useTranslation } from 'react-i18next';
import GuardNames from '../../../../components/records/patrol/GuardNames.js';
import { formatWeekdays } from '../../../../components/records/patrol/runText.js';
import InfoRow from '../../../../components/ui/InfoRow.js';
import { formatList } from '../../../../utils/text.js';

/** The rows of a card that say when a route is walked, and by whom. */
export default function RouteFacts({ route }) {
  const { t } = useTranslation();
  return (
    <>
      <InfoRow
        icon="location-outline"
        text={t('routes.checkpointCount', { count: route.checkpoints.length })}
      />
      <InfoRow
        icon="time-outline"
        text={formatList(route.times) || t('routes.noTimes')}
      />
      {route.times.length > 0 && (
        <InfoRow
          icon="calendar-outline"
          text={formatWeekdays(route.weekdays)}
        />
      )}
      <GuardNames guardIds={route.guardIds} />
    </>
  );
}
