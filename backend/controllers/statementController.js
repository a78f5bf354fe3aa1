import { DomainError } from '@estatecrew/domain/core/errors.js';
import { executeOperation } from '@estatecrew/domain/core/execute.js';
import { parseInput } from '@estatecrew/domain/core/fields.js';
import {
  readStatement,
  statementSchema,
} from '@estatecrew/domain/ledger/statement.js';
import { getRecord, resolveReads } from '../services/sync/reads.js';

export async function showStatement(request, response) {
  const { models } = request.services;
  const { member, project } = request.access;
  const { id } = request.params;
  const period = parseInput(statementSchema, request.query);
  if (!(await getRecord(models, project.id, 'residents', id))) {
    throw new DomainError('not_found', `residents has no visible record ${id}`);
  }
  const { result } = await resolveReads(
    models,
    project.id,
    executeOperation({ project, actor: member }, context =>
      readStatement(context, id, period),
    ),
  );
  response.json({ data: result });
}
