import {
  callContractor,
  canRecordStep,
  recordContractorStep,
} from '@estatecrew/domain/contractors/calls.js';
import { createDocument } from '@estatecrew/domain/documents/commands.js';
import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
} from '@estatecrew/domain/core/time.js';
import { canAddEvent } from '@estatecrew/domain/orders/rules.js';
import { defineChange } from './shapes.js';

export const EQUIPMENT_WORK = {
  addDocument: {
    weights: { manager: 1 },
    plan({ pickRecord, takePhotos, random, newId, tag }) {
      const photoKeys = takePhotos(1);
      const deviceId = random.drawBoolean(0.5)
        ? pickRecord('devices').id
        : null;
      return {
        command: createDocument,
        recordId: newId,
        payload: { title: tag, deviceId, fileKeys: photoKeys, photoKeys },
        findEffects: ({ documents }) =>
          documents
            .filter(({ id }) => id === newId)
            .map(({ creatorId, fileKeys }) => ({
              actorId: creatorId,
              photoKeys: fileKeys,
            })),
      };
    },
  },
  recordArrival: defineChange({ repair: 2, service: 2 }, recordContractorStep, {
    isTarget: (order, member) =>
      order.contractorCalledAt && canRecordStep(order, member),
    buildPayload: () => ({ step: 'arrived' }),
  }),
  callContractor: {
    weights: { repair: 1, service: 1 },
    plan({ pickRecord, member, now, serial }) {
      const order = pickRecord(
        'orders',
        each => each.assigneeId && canAddEvent(each, member, { kind: 'hold' }),
      );
      const holdUntil = addMilliseconds(now, DAY_MS + serial * MINUTE_MS);
      return (
        order && {
          command: callContractor,
          recordId: order.id,
          payload: { contractorId: pickRecord('contractors').id, holdUntil },
          findEffects: ({ orders }) =>
            orders
              .flatMap(({ events }) => events)
              .filter(event => event.holdUntil === holdUntil),
        }
      );
    },
  },
};
