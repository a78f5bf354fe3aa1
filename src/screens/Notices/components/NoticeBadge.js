import { getNoticeState } from '@estatecrew/domain/notices/rules.js';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/ui/Badge.js';
import { useToday } from '../../../hooks/useToday.js';

const STATE_TONES = { 'in-force': 'green', upcoming: 'blue' };

export default function NoticeBadge({ notice }) {
  const { t } = useTranslation();
  const state = getNoticeState(notice, useToday());
  return (
    <Badge tone={STATE_TONES[state]} label={t(`notices.states.${state}`)} />
  );
}
