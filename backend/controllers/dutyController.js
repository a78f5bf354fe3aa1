import { parseInput } from '@estatecrew/domain/core/fields.js';
import { listDuties } from '@estatecrew/domain/shifts/calendar.js';
import {
  dutySchema,
  loadShiftCalendar,
} from '@estatecrew/domain/shifts/duty.js';

export async function listMembersOnDuty(request, response) {
  const { services, access, projectId, query } = request;
  const at = parseInput(dutySchema, query).at ?? services.clock.getNow();
  const calendar = await services.transactions.previewOperation(
    { projectId, knownAccess: access },
    context => loadShiftCalendar(context, at),
  );
  response.json({
    data: listDuties(calendar, at).map(({ memberId, shiftId }) => ({
      memberId,
      shiftId,
    })),
    nextCursor: null,
  });
}
