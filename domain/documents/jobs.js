import { toLocalDate } from '../core/time.js';
import { findMemberIds } from '../projects/members.js';
import { addReminders } from '../reminders/reminders.js';
import { buildExpiringFilter, getDaysLeft, getReminderStage } from './rules.js';

/** Reminds the managers once at each stage. A document that skips stages gets only the latest. */
export const remindOfExpiry = {
  name: 'remindOfExpiry',
  followsCalendar: true,
  watches: ['documents'],
  *run(context) {
    const { records, project, at } = context;
    const today = toLocalDate(at, project.timeZone);
    const documents = (yield* records.find('documents', {
      filter: buildExpiringFilter(today),
    })).filter(
      document => getReminderStage(document, today) !== document.remindedStage,
    );
    if (documents.length === 0) {
      return;
    }
    const managerIds = yield* findMemberIds(context, ['manager']);
    for (const document of documents) {
      const dayCount = getDaysLeft(document, today);
      const device =
        document.deviceId && (yield* records.get('devices', document.deviceId));
      records.update('documents', document, {
        remindedStage: getReminderStage(document, today),
      });
      addReminders(context, managerIds, {
        kind: dayCount < 0 ? 'document-expired' : 'document-expiring',
        entity: 'documents',
        recordId: document.id,
        text: document.title,
        details: { dayCount, ...(device && { title: device.name }) },
      });
    }
  },
};
