import {
  declineReport,
  joinReport,
} from '@estatecrew/domain/inbox/residentReports.js';
import { stopMailing } from '@estatecrew/domain/mail/deliveries.js';
import { createMailing } from '@estatecrew/domain/mail/mailings.js';
import {
  createNotice,
  editNotice,
  withdrawNotice,
} from '@estatecrew/domain/notices/notices.js';
import { isOrderOpen } from '@estatecrew/domain/orders/rules.js';
import { defineChange, defineCreation, defineEdit } from './shapes.js';

const WEIGHTS = { service: 1 };

const isUnhandled = ({ status }) => status === 'new';

const isPosted = ({ withdrawnAt }) => !withdrawnAt;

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

  createNotice: defineCreation(WEIGHTS, createNotice, ({ tag }) => ({
    title: tag,
    text: 'No water',
  })),
  editNotice: defineEdit(WEIGHTS, editNotice, 'text', isPosted),
  withdrawNotice: defineChange(WEIGHTS, withdrawNotice, {
    isTarget: isPosted,
    isDone: notice => !isPosted(notice),
  }),

  mailStatements: defineCreation(WEIGHTS, createMailing, () => ({
    kind: 'statement',
  })),
  stopMailing: defineChange(WEIGHTS, stopMailing, {}),
};
