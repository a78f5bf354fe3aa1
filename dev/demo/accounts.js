import { addManagedMember } from '@estatecrew/domain/accounts/managedMembers.js';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
} from '@estatecrew/domain/core/time.js';
import { insertUser } from '../community.js';

/** Adds a guard who has only a phone, and a colleague who waits for approval. */
export async function seedAccounts({
  services,
  clock,
  now,
  project,
  runCommand,
}) {
  await runCommand(
    'manager',
    addMilliseconds(now, -40 * DAY_MS),
    addManagedMember,
    {
      name: 'Li Qiang',
      phone: '+12025550109',
      roles: ['security'],
    },
  );
  clock.setNow(addMilliseconds(now, -2 * HOUR_MS));
  await services.invites.joinProject(
    await insertUser(services, {
      name: 'Noor Haddad',
      email: 'applicant@example.com',
    }),
    project.inviteCode,
  );
}
