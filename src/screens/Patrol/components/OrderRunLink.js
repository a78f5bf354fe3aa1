import { isManager } from '@estatecrew/domain/core/roles.js';
import { useTranslation } from 'react-i18next';
import InfoRow from '../../../components/ui/InfoRow.js';
import { openRecord } from '../../../utils/navigate.js';
import { useMember, useRecord } from '../../../store/context.js';
import { joinParts } from '../../../utils/text.js';

export default function OrderRunLink({ order: { sourceRunId, source } }) {
  const { t } = useTranslation();
  const member = useMember();
  const isReadable =
    Boolean(useRecord('patrolRuns', sourceRunId)) || isManager(member);
  return source?.routeName ? (
    <InfoRow
      icon="walk-outline"
      text={t('patrol.orderSource', {
        name: joinParts(source.routeName, source.checkpointName),
      })}
      onPress={
        isReadable ? () => openRecord('patrolRuns', sourceRunId) : undefined
      }
    />
  ) : null;
}
