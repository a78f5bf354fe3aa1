import { DAY_MS } from '@estatecrew/domain/core/time.js';
import { editTestMember } from '../support/modules/accounts.js';
import { createTestClient } from '../support/apiClient.js';

const STAFF_ROLES = ['repair', 'service', 'quality', 'security'];

async function changeMembership(world, user, status, roles) {
  // Until the round ends, a response may be from before or after the change.
  user.possibleRoles.push(roles);
  await editTestMember(world.community.manager, user, { status, roles });
}

const isStaff = ({ key }) => key !== 'manager';

export const isRemoved = ({ possibleRoles }) =>
  possibleRoles.at(-1).length === 0;

/**
 * The faults injected into a phone or a server during a round, each with its `probability`
 * per round. `isPossible(user)` limits its targets. One that `interrupts` runs concurrently with the round's work.
 */
export const ROUND_FAULTS = {
  signalLoss: {
    probability: 0.4,
    inject: (_world, { phone }) => Object.assign(phone, { isOnline: false }),
  },
  fullStorage: {
    probability: 0.2,
    inject: (_world, { phone }) =>
      Object.assign(phone, { isStorageFull: true }),
  },
  appKill: {
    probability: 0.7,
    inject({ random }, { phone }) {
      let remainingWriteCount = random.drawInteger(1, 6);
      phone.onWrite = () => --remainingWriteCount === 0 && phone.kill();
    },
  },
  clockJump: {
    probability: 0.25,
    // A reading between two jumps has no offset that the phone could ever measure.
    isPossible: ({ hasClockJumped }) => !hasClockJumped,
    inject({ random }, user) {
      user.hasClockJumped = true;
      user.phone.clockErrorMs += random.pickItem([-DAY_MS, DAY_MS]);
    },
  },
  otherUserSignIn: {
    probability: 0.08,
    isPossible: ({ phone }) => phone.isRunning() && phone.getState().session,
    async inject(world, user) {
      const otherUser = world.random.pickItem(
        world.users.filter(other => other !== user),
      );
      await world.runOnPhone(user, async ({ signOut, signIn, synchronize }) => {
        await signOut();
        await signIn(await world.issueSession(otherUser));
        await synchronize();
        await signOut();
      });
    },
  },
  expiredToken: {
    probability: 0.12,
    interrupts: true,
    isPossible: ({ phone }) => phone.getState().session,
    inject: ({ cluster }, { phone }) =>
      createTestClient({
        url: cluster.server.url,
        ...phone.getState().session,
      }).request('POST', '/auth/sign-out'),
  },
  serverRestart: {
    probability: 0.1,
    interrupts: true,
    inject: ({ cluster }) => cluster.restartServer(),
  },
  roleChange: {
    probability: 0.12,
    interrupts: true,
    isPossible: isStaff,
    inject: (world, user) =>
      changeMembership(world, user, 'active', [
        ...new Set([1, 2].map(() => world.random.pickItem(STAFF_ROLES))),
      ]),
  },
  removal: {
    probability: 0.07,
    interrupts: true,
    isPossible: user => isStaff(user) && !isRemoved(user),
    inject: (world, user) => changeMembership(world, user, 'removed', []),
  },
};
