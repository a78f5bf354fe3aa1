import { useTranslation } from 'react-i18next';
import InfoRow from '../../ui/InfoRow.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { formatList } from '../../../utils/text.js';

export default function GuardNames({ guardIds }) {
  const { t } = useTranslation();
  const names = formatList(guardIds.map(useMemberName()));
  return <InfoRow icon="person-outline" text={names || t('routes.noGuards')} />;
}
