import { executeOperation } from '@estatecrew/domain/core/execute.js';
import { SYSTEM_ACTOR } from '@estatecrew/domain/core/roles.js';
import { resolveReads } from '../sync/reads.js';

/** Resolves to the result of the read-only domain generator `run(context)` in `project`. It checks no permission. */
export async function readAsSystem({ models, clock, publicUrl }, project, run) {
  const input = { project, actor: SYSTEM_ACTOR, at: clock.getNow(), publicUrl };
  return (await resolveReads(models, project.id, executeOperation(input, run)))
    .result;
}
