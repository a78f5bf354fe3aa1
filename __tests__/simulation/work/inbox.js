import {
  declineReport,
  joinReport,
} from '@estatecrew/domain/inbox/residentReports.js';
import { createMailing } from '@estatecrew/domain/mail/mailings.js';
import { createNotice } from '@estatecrew/domain/notices/notices.js';
import { isOrderOpen } from '@estatecrew/domain/orders/rules.js';

const WEIGHTS = { service: 1 };

const isUnhandled = ({ status }) => status === 'new';

const planCreation = (command, recordId, payload) => ({
  command,
  recordId,
  payload,
  findEffects: database =>
    database[command.entity].filter(({ id }) => id === recordId),
});

export const INBOX_WORK = {
  declineReport: {
    weights: WEIGHTS,
    plan({ pickRecord, tag }) {
      const report = pickRecord('residentReports', isUnhandled);
      return (
        report && {
          command: declineReport,
          recordId: report.id,
          payload: { reason: tag },
          findEffects: ({ residentReports }) =>
            residentReports.filter(
              ({ declineReason }) => declineReason === tag,
            ),
        }
      );
    },
  },

  joinReport: {
    weights: WEIGHTS,
    plan({ pickRecord, member, isFirstAttempt }) {
      const report = pickRecord('residentReports', isUnhandled);
      const order = pickRecord('orders', isOrderOpen);
      return (
        report &&
        order &&
        isFirstAttempt(`join:${report.id}`) && {
          command: joinReport,
          recordId: report.id,
          payload: { orderId: order.id },
          findEffects: ({ residentReports }) =>
            residentReports.filter(
              ({ id, status, handlerId }) =>
                id === report.id &&
                status === 'joined' &&
                handlerId === member.id,
            ),
        }
      );
    },
  },

  createNotice: {
    weights: WEIGHTS,
    plan: ({ newId, tag }) =>
      planCreation(createNotice, newId, { title: tag, text: 'No water' }),
  },

  mailStatements: {
    weights: WEIGHTS,
    plan: ({ newId }) =>
      planCreation(createMailing, newId, { kind: 'statement' }),
  },
};
