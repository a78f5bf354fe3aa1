import { useTranslation } from 'react-i18next';
import Badge from '../../ui/Badge.js';
import { KIND_APPEARANCE } from './appearance.js';

export default function KindBadge({ kind }) {
  const { t } = useTranslation();
  const { icon, tone } = KIND_APPEARANCE[kind];
  return (
    <Badge
      label={t(`checks.kinds.${kind}`)}
      icon={`${icon}-outline`}
      tone={tone}
    />
  );
}
