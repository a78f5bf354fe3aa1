import { getDocumentState } from '@estatecrew/domain/documents/rules.js';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useToday.js';
import Badge from '../../ui/Badge.js';

const STATE_APPEARANCE = {
  current: { icon: 'checkmark', tone: 'green' },
  expiring: { icon: 'time-outline', tone: 'amber' },
  expired: { icon: 'alarm-outline', tone: 'red' },
  renewed: { icon: 'refresh', tone: 'grey' },
  withdrawn: { icon: 'close-circle-outline', tone: 'grey' },
};

export default function DocumentBadge({ document }) {
  const { t } = useTranslation();
  const state = getDocumentState(document, useToday());
  return (
    <Badge
      isUpperCase
      label={t(`documents.states.${state}`)}
      {...STATE_APPEARANCE[state]}
    />
  );
}
