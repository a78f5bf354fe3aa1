import { useTranslation } from 'react-i18next';
import InfoRow from '../../components/InfoRow.js';
import { useMemberName } from '../../hooks/useMemberName.js';

export default function GuardNames({ guardIds }) {
  const { t } = useTranslation();
  const names = guardIds.map(useMemberName()).join(t('common.listSeparator'));
  return <InfoRow icon="person-outline" text={names || t('routes.noGuards')} />;
}
