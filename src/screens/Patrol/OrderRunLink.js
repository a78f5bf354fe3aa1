import { isManager } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import InfoRow from '../../components/InfoRow.js';
import { openRecord } from '../../navigation/navigate.js';
import { useMember, useRecord } from '../../store/context.js';

export default function OrderRunLink({ order: { sourceRunId, source } }) {
  const { t } = useTranslation();
  const member = useMember();
  const isReadable =
    Boolean(useRecord('patrolRuns', sourceRunId)) || isManager(member);
  return source?.routeName ? (
    <InfoRow
      icon="walk-outline"
      text={t('patrol.orderSource', {
        name: [source.routeName, source.checkpointName]
          .filter(Boolean)
          .join(' · '),
      })}
      onPress={
        isReadable ? () => openRecord('patrolRuns', sourceRunId) : undefined
      }
    />
  ) : null;
}
