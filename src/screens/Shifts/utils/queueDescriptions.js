import { t } from 'i18next';
import { formatMemberName } from '../../../hooks/useMemberName.js';
import { formatDate } from '../../../utils/dates.js';
import { formatShiftTimes } from './shiftText.js';

function describeMemberItem({ payload, seenRecord }, { records }) {
  const { memberId, date, startDate, shiftId } = { ...seenRecord, ...payload };
  return {
    subtitle: formatMemberName(records.members.get(memberId)),
    lines: [
      formatDate(payload.endDate ?? date ?? startDate),
      records.shifts.get(shiftId)?.name,
    ].filter(Boolean),
  };
}

export const QUEUE_DESCRIPTIONS = [
  {
    entity: 'shifts',
    describeItem({ payload, seenRecord }) {
      const shift = { ...seenRecord, ...payload };
      return { subtitle: shift.name, lines: [formatShiftTimes(shift)] };
    },
    describeRecord: ({ name, startTime, endTime }) => ({
      [t('shifts.name')]: name,
      [t('shifts.startTime')]: startTime,
      [t('shifts.endTime')]: endTime,
    }),
  },
  {
    entity: 'rotas',
    describeItem: describeMemberItem,
    describeRecord: ({ endDate }) => ({
      [t('rota.cycle.endDate')]: endDate && formatDate(endDate),
    }),
  },
  { entity: 'rotaOverrides', describeItem: describeMemberItem },
];
