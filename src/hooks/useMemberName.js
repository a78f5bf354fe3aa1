import { t } from 'i18next';
import { useCallback } from 'react';
import { useRecordMap } from '../store/context.js';

/** The member's `name`, or their contact detail while `name` is null. */
export const getDisplayName = ({ name, email, phone }) =>
  name ?? email ?? phone ?? '—';

export function formatMemberName(member) {
  const name = member?.name ?? t('memberNames.unknown');
  return member?.status === 'removed'
    ? t('memberNames.removed', { name })
    : name;
}

/** Returns `getMemberName(userId)`. */
export function useMemberName() {
  const members = useRecordMap('members');
  return useCallback(
    userId => formatMemberName(members.get(userId)),
    [members],
  );
}
