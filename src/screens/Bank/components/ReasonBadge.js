import { useTranslation } from 'react-i18next';
import Badge from '../../../components/ui/Badge.js';

const STATUS_TONES = {
  matched: 'green',
  unmatched: 'amber',
  posted: 'grey',
  ignored: 'grey',
};

export default function ReasonBadge({ line: { status, reason } }) {
  const { t } = useTranslation();
  return (
    <Badge tone={STATUS_TONES[status]} label={t(`bank.reasons.${reason}`)} />
  );
}
