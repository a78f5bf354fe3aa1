import { billPeriod } from '@estatecrew/domain/charges/runBatches.js';
import { previewSchema } from '@estatecrew/domain/charges/runs.js';
import { parseInput } from '@estatecrew/domain/core/fields.js';

/** Responds as a dry run of `runBilling` does, without waiting in the project's write queue. */
export async function previewBilling({ services, access, query }, response) {
  const { period } = parseInput(previewSchema, query);
  const { readingCount, ...data } =
    await services.transactions.previewOperation(
      {
        projectId: access.project.id,
        userId: access.user.id,
        knownAccess: access,
      },
      context => billPeriod(context, { id: null, period }),
    );
  response.json({ data });
}
