import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../../components/ui/Card.js';
import TimelineEvent from './TimelineEvent.js';

/** Shows `events` newest first. */
export default function OrderTimeline({ events }) {
  const { t } = useTranslation();
  return (
    <Card title={t('orders.timeline')} icon="time">
      <View role="list" aria-label={t('orders.timeline')}>
        {events
          .map((event, index) => (
            <TimelineEvent
              key={event.id}
              event={event}
              isOldest={index === 0}
            />
          ))
          .reverse()}
      </View>
    </Card>
  );
}
