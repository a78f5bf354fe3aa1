import { canRead } from '@estatecrew/domain/core/entity.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { mailDeliveries, mailings } from '@estatecrew/domain/mail/entities.js';
import { renderDeliveries } from '@estatecrew/domain/mail/letters.js';
import { readAsSystem } from '../services/commands/systemReads.js';
import { decodeCursor, encodeCursor } from '../services/sync/cursors.js';
import { findRecords, getRecord } from '../services/sync/reads.js';

const MAX_PRINTED_COUNT = 2000;

/** Responds with one document for the mailing's addressees who got no mail, or null if there are none. */
export async function showPrintout(request, response) {
  const { services, params, query } = request;
  const { member, project } = request.access;
  const { models } = services;
  const mailing = await getRecord(models, project.id, 'mailings', params.id);
  if (!mailing || !canRead(mailings, mailing, member)) {
    throw new DomainError(
      'not_found',
      `mailings has no visible record ${params.id}`,
    );
  }
  const { filter, sort } = mailDeliveries.buildListQuery({
    mailingId: mailing.id,
    statusGroup: 'printable',
  });
  const deliveries = await findRecords(models, project.id, 'mailDeliveries', {
    filter,
    sort,
    after: query.cursor ? decodeCursor(query.cursor, sort.length) : undefined,
    limit: MAX_PRINTED_COUNT + 1,
  });
  const page = deliveries.slice(0, MAX_PRINTED_COUNT);
  response.json({
    data: await readAsSystem(services, project, context =>
      renderDeliveries(context, mailing, page),
    ),
    nextCursor:
      deliveries.length > page.length
        ? encodeCursor(sort.map(field => page.at(-1)[field]))
        : null,
  });
}
