import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import InfoRow from '../../ui/InfoRow.js';
import { useMember, useRecord } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

/** Names the order `id` after `label`, as a link if the member can open it. */
export default function OrderLink({ id, icon, label }) {
  const order = useRecord('orders', id);
  const canOpen = hasAnyRole(useMember(), ['service']) || order;
  return id ? (
    <InfoRow
      icon={icon}
      text={joinParts(label, order?.title)}
      onPress={canOpen ? () => openRecord('orders', id) : undefined}
    />
  ) : null;
}
