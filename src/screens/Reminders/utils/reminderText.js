import { t } from 'i18next';
import { formatSubject } from '../../../components/records/checks/checkText.js';
import { toTextOptions } from '../../../utils/storedDetails.js';

export const formatHeading = ({ kind, details }) =>
  t(`reminderKinds.${kind}`, toTextOptions(details));

/** What a reminder is about. A schedule's tasks share one name, and differ only in their device or area. */
export function formatReminderSubject({ recordId, details }, records) {
  const round = records.checkRounds.get(recordId);
  if (round) {
    return t('rounds.progress', { replace: round });
  }
  const task = !details.taskCount && records.checkTasks.get(recordId);
  return task ? formatSubject(task, records) : details.title;
}

/** The reminder's own text, unless it repeats one of `shownTexts`. */
export const getFurtherText = ({ text }, ...shownTexts) =>
  text && !shownTexts.includes(text) ? text : null;
