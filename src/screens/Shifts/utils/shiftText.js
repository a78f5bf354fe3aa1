import { measureText } from '@estatecrew/domain/core/text.js';
import { getWeekday } from '@estatecrew/domain/patrol/rules.js';
import { formatShortWeekday } from '../../../components/records/patrol/runText.js';
import { formatDayAndMonth } from '../../../utils/dates.js';

const SHIFT_TONES = ['amber', 'green', 'violet', 'blue', 'cyan'];
const MAX_SHORT_NAME_WIDTH = 5;

export const formatShiftTimes = ({ startTime, endTime }) =>
  `${startTime}–${endTime}`;

export const formatWeekdayOf = date => formatShortWeekday(getWeekday(date));

export const formatDay = date =>
  `${formatWeekdayOf(date)} ${formatDayAndMonth(date)}`;

/** A shift's name cut to fit a phone's cell: its initials, or else its first characters. */
export function abbreviateName(name) {
  const fitsCell = text => measureText(text) <= MAX_SHORT_NAME_WIDTH;
  const words = name.split(/\s+/);
  const characters =
    words.length > 1
      ? words.map(word => [...word][0].toUpperCase())
      : [...name];
  return [
    name,
    ...[3, 2].map(count => characters.slice(0, count).join('')),
  ].find(fitsCell);
}

export const getShiftTone = ({ shifts }, shiftId) =>
  SHIFT_TONES[[...shifts.keys()].indexOf(shiftId) % SHIFT_TONES.length];

export const listCurrentShifts = ({ shifts }) =>
  [...shifts.values()].filter(({ archivedAt }) => !archivedAt);
