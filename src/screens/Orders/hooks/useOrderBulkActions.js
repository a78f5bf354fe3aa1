import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { canAddEvent } from '@estatecrew/domain/orders/rules.js';
import { useTranslation } from 'react-i18next';
import { ACTION_APPEARANCE } from '../../../components/records/orders/appearance.js';
import { useMember } from '../../../store/context.js';
import AssignOrdersSheet from '../sheets/AssignOrdersSheet.js';
import VerifyOrdersSheet from '../sheets/VerifyOrdersSheet.js';

export function useOrderBulkActions() {
  const { t } = useTranslation();
  const member = useMember();
  const createAction = (kind, Sheet) => ({
    ...ACTION_APPEARANCE[kind],
    label: t(`orders.actions.${kind}`),
    requirement: t(`desk.orders.requirements.${kind}`),
    isAllowed: order => canAddEvent(order, member, { kind }),
    renderSheet: props => <Sheet {...props} />,
  });
  return [
    hasAnyRole(member, ['service', 'quality']) &&
      createAction('assign', AssignOrdersSheet),
    createAction('verify', VerifyOrdersSheet),
  ];
}
