import { useTranslation } from 'react-i18next';
import Badge from '../../../components/ui/Badge.js';

const STATE_TONES = {
  unread: 'amber',
  read: 'green',
  doubtful: 'red',
  archived: 'grey',
};

export default function MeterBadge({ state }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`meters.states.${state}`)} tone={STATE_TONES[state]} />
  );
}
