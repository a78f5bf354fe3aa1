import { randomInt } from 'node:crypto';
import { addAuditEntry } from '@estatecrew/domain/core/audit.js';
import { defineCommand } from '@estatecrew/domain/core/command.js';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { requestMembership } from '@estatecrew/domain/projects/ownMembership.js';
import { INVITE_CODE_LENGTH } from '@estatecrew/domain/projects/settings.js';
import {
  createRateLimitError,
  readAttemptCount,
} from '../auth/attemptCounts.js';
import { assertNotSuspended } from './membership.js';

// Without the look-alikes 0/O, 1/I/L, 2/Z, 5/S and 8/B.
const INVITE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY34679';
const MAX_WRONG_CODE_COUNT = 10;

export const generateInviteCode = () =>
  Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');

/** Needs the secure generator, so only the server defines it. */
export const rotateInviteCode = defineCommand({
  name: 'rotateInviteCode',
  path: '/projects/:id/invite-code',
  entity: 'projects',
  roles: [],
  *run(context) {
    addAuditEntry(context, 'inviteCodeRotated', {});
    return context.records.update('projects', context.target, {
      inviteCode: generateInviteCode(),
    });
  },
});

export function createInviteService({ models, transactions, clock }) {
  // A valid code does not reset the count, since anyone can own a project and know its code.
  function findInvitingProject(user, inviteCode) {
    const key = `invite:${user.id}`;
    return models.withLock(key, async lockedModels => {
      const count = await readAttemptCount(lockedModels, key, clock.getNow());
      if (count.lockMs > 0) {
        throw createRateLimitError('wrong invite codes', count.lockMs);
      }
      const [project] = await lockedModels.find('projects', {
        filter: { inviteCode },
      });
      if (!project) {
        await count.addAttempt(MAX_WRONG_CODE_COUNT);
      }
      return project;
    });
  }

  async function joinProject(user, inviteCode) {
    const project = await findInvitingProject(user, inviteCode);
    if (!project) {
      const code = 'invite_code_invalid';
      throw new DomainError(code, 'inviteCode matches no project', {
        status: 404,
        fields: { inviteCode: { code } },
      });
    }
    assertNotSuspended(project);
    return transactions.runOperation(
      { projectId: project.id, userId: user.id },
      context => requestMembership(context, user),
    );
  }

  return { joinProject };
}
