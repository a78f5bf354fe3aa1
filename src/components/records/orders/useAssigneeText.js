import { useTranslation } from 'react-i18next';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { useMember } from '../../../store/context.js';

export function useAssigneeText({ assigneeId }) {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  if (assigneeId === useMember().id) {
    return t('orders.assignedToYou');
  }
  return assigneeId ? getMemberName(assigneeId) : t('orders.notAssigned');
}
