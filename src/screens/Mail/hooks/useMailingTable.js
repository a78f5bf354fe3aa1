import { stopMailing } from '@estatecrew/domain/mail/deliveries.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { defineInstantValue } from '../../../components/table/columnValues.js';
import { useDispatchEach } from '../../../hooks/forms/useDispatchEach.js';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { useProject, useRecordMap } from '../../../store/context.js';
import MailingBadge, {
  countAddressees,
  getMailingState,
} from '../components/MailingBadge.js';

/** The mail list's RecordTable props. */
export function useMailingTable() {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const members = useRecordMap('members');
  const dispatchEach = useDispatchEach();
  const columns = useMemo(
    () =>
      [
        {
          name: 'kind',
          width: 170,
          grow: 4,
          priority: 4,
          getText: ({ kind }) => t(`mail.kinds.${kind}`),
          getHint: ({ label }) => label,
        },
        {
          name: 'sentAt',
          width: 160,
          priority: 2,
          ...defineInstantValue('createdAt', timeZone),
        },
        {
          name: 'sender',
          width: 130,
          getText: ({ creatorId }) =>
            creatorId
              ? formatMemberName(members.get(creatorId))
              : t('memberNames.system'),
        },
        {
          name: 'status',
          width: 130,
          priority: 3,
          getSortValue: getMailingState,
          render: mailing => <MailingBadge mailing={mailing} />,
        },
        {
          name: 'sentCount',
          width: 110,
          priority: 1,
          isNumeric: true,
          getText: mailing =>
            `${mailing.counts.sent} / ${countAddressees(mailing)}`,
          getSortValue: ({ counts }) => counts.sent,
        },
      ].map(column => ({ ...column, label: t(`mail.fields.${column.name}`) })),
    [t, timeZone, members],
  );
  return {
    label: t('screens.Mailings'),
    columns,
    bulkActions: [
      {
        label: t('commands.stopMailing'),
        icon: 'stop-circle-outline',
        tone: 'red',
        isAllowed: ({ closedAt }) => !closedAt,
        requirement: t('mail.stopRequirement'),
        run: records => dispatchEach(stopMailing, records),
      },
    ],
  };
}
