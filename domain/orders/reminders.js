import { addReminders } from '../reminders/reminders.js';

export const remindOfOrder = (context, userIds, kind, order, text, details) =>
  addReminders(context, userIds, {
    kind,
    entity: 'orders',
    recordId: order.id,
    text: text ?? order.title,
    details: { number: order.number, title: order.title, ...details },
  });
