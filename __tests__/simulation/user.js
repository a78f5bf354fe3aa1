import { randomUUID } from 'node:crypto';
import { DomainError } from '@estatecrew/domain/core/errors.js';
import { createComparator } from '@estatecrew/domain/core/query.js';
import { isRetryable } from '../../src/services/api/apiClient.js';
import {
  groupByAction,
  hasFailed,
  selectMember,
} from '../../src/store/selectors.js';
import { createJpeg } from '../support/apiClient.js';
import { checkEvidenceIsSent } from './evidence.js';
import { MANAGER_CHANGES } from './evidenceRules.js';
import { OFFICE_WORK, WORK } from './work/index.js';

const ALL_WORK = { ...WORK, ...OFFICE_WORK };
const PHOTO = new Blob([await createJpeg('steelblue', 8, 8)]);
const MAX_PLAN_ATTEMPT_COUNT = 5;
// Choosing among the oldest few records makes users contend for them.
const CANDIDATE_COUNT = 4;
const compareByAge = createComparator({ sort: ['createdAt', 'changeSeq'] });
// By remedy: the outcome of an item that it removes from the queue.
const REMOVAL_CAUSES = {
  discard: 'discardedByUser',
  resend: 'skippedAsSatisfied',
  postAsNote: 'skippedAsEmpty',
};

function pickWork({ random }, { roles }, choices = WORK) {
  const entries = Object.entries(choices).map(([name, { weights }]) => [
    name,
    Math.max(...['any', ...roles].map(role => weights[role] ?? 0)),
  ]);
  return random.pickKey(Object.fromEntries(entries));
}

function createWorkContext(user, photoKeys) {
  const { phone, random } = user;
  const serial = user.serial++;
  const listRecords = entity => phone.listRecords(entity).sort(compareByAge);
  return {
    random,
    serial,
    listRecords,
    tag: `Work ${serial}`,
    newId: randomUUID(),
    member: selectMember(phone.getState()),
    now: phone.getState().workspace.getNow(),
    pickRecord: (entity, matches = () => true) =>
      random.pickItem(
        listRecords(entity).filter(matches).slice(0, CANDIDATE_COUNT),
      ),
    /** For commands that carry nothing unique: a user tries one only once for each record. */
    isFirstAttempt: id =>
      !user.attemptedIds.has(id) && user.attemptedIds.add(id),
    takePhotos(probability) {
      if (random.drawBoolean(probability)) {
        photoKeys.push(randomUUID());
        phone.photos.set(photoKeys[0], PHOTO);
      }
      return photoKeys;
    },
  };
}

/** Sends `entry`, and once more under its key after a failure. Without a final response it `isUncertain`. */
async function runOnServer(workspace, entry) {
  const sendRequest = () =>
    workspace.runOnServer(entry.command, { recordId: entry.localId, ...entry });
  await sendRequest()
    .catch(error =>
      isRetryable(error) ? sendRequest() : Promise.reject(error),
    )
    .catch(async error => {
      // A 401 says nothing of the first request.
      entry.isUncertain = isRetryable(error) || error.status === 401;
      // The failure started a pull, which must end before the next round moves the frozen clock.
      await workspace.synchronize();
      throw error;
    });
}

/** Dispatches one piece of work that the user's roles and cache allow, and enters it in the ledger. */
async function doWork(world, user, pickName = pickWork) {
  const photoKeys = [];
  const context = createWorkContext(user, photoKeys);
  for (let attempt = 0; attempt < MAX_PLAN_ATTEMPT_COUNT; attempt++) {
    const name = pickName(user, context.member);
    const entries = [ALL_WORK[name]?.plan(context) || []]
      .flat()
      .map(request => ({
        ...request,
        localId: randomUUID(),
        label: `${user.key} ${name} (${context.tag})`,
        user,
        photoKeys,
        actedAt: world.cluster.server.clock.getNow(),
        isAccepted: false,
      }));
    if (entries.length > 0) {
      entries.forEach(entry => world.ledger.set(entry.localId, entry));
      try {
        const { workspace } = user.phone.getState();
        await (ALL_WORK[name].needsServer
          ? runOnServer(workspace, entries[0])
          : workspace.dispatchAll(entries));
      } catch (error) {
        world.logEvent(
          'rejectedByApp',
          error.code,
          user,
          `${name} (${context.tag})`,
        );
        throw error;
      }
      entries.forEach(entry => Object.assign(entry, { isAccepted: true }));
      const [{ recordId = '', payload }] = entries;
      world.logEvent(
        'actions',
        name,
        user,
        `(${context.tag}) ${payload.kind ?? ''} ${recordId}`,
      );
      return;
    }
  }
}

const makeManagerChange = (world, user) =>
  doWork(world, user, ({ random }) => random.pickItem(MANAGER_CHANGES));

const doOfficeWork = (world, user) =>
  doWork(world, user, (_user, member) => pickWork(user, member, OFFICE_WORK));

/** Presses a button of a conflict or a "Not sent" card, if there is one. */
async function resolveFailure(world, user) {
  checkEvidenceIsSent(world, user);
  const { queueItems, workspace } = user.phone.getState();
  const group = user.random.pickItem(
    groupByAction(queueItems).filter(hasFailed),
  );
  if (group) {
    const [item] = group.causes;
    const remedy = workspace.canReapply(item) ? 'resend' : 'postAsNote';
    const method = user.random.drawBoolean(0.2) ? 'discard' : remedy;
    // The app may be killed between a discard's two writes, so the ledger is updated first.
    for (const { localId } of method === 'discard' ? group.items : []) {
      world.ledger.get(localId).removalCause = REMOVAL_CAUSES.discard;
    }
    const { save = [] } = (await workspace[method](item.localId)) ?? {};
    for (const { localId, status } of save) {
      const entry = world.ledger.get(localId);
      const isRemoved = status === 'discarded';
      entry.removalCause = isRemoved ? REMOVAL_CAUSES[method] : null;
      world.verify(
        !isRemoved || (!entry.payload.text && entry.photoKeys.length === 0),
        `${entry.label} lost its text or photos in ${method}`,
      );
    }
    world.logEvent(
      'actions',
      method,
      user,
      world.ledger.get(item.localId).label,
    );
  }
}

/** Starts the user's app and signs them in, where a fault has undone that. */
export async function reopenApp(world, user) {
  if (!user.phone.isRunning()) {
    await user.phone.restart();
  }
  await world.runOnPhone(user, async ({ session, signIn }) => {
    if (session?.user.id !== user.id) {
      await signIn(await world.issueSession(user));
    }
  });
}

export const synchronizePhone = ({ phone }) =>
  (phone.getState().workspace ?? phone).synchronize();

/** A user's turn: some work, with a sync before, during or after it. */
export async function takeTurn(world, user) {
  const { phone, random } = user;
  phone.isOnline ||= random.drawBoolean(0.3);
  phone.isStorageFull &&= random.drawBoolean(0.6);
  await reopenApp(world, user);
  const timing = random.pickKey({ before: 2, during: 2, after: 5, never: 1 });
  const earlySync =
    ['before', 'during'].includes(timing) && synchronizePhone(user);
  if (timing === 'before') {
    await earlySync;
  }
  const steps = Array(random.drawInteger(1, 3)).fill(doWork);
  if (user.key === 'manager') {
    steps.push(makeManagerChange);
  }
  if (['manager', 'accountant'].includes(user.key)) {
    steps.push(doOfficeWork);
  }
  for (const step of random.drawBoolean(0.4)
    ? [resolveFailure, ...steps]
    : steps) {
    if (phone.isRunning() && phone.getState().hasWorkingSet) {
      await step(world, user).catch(error => {
        if (!(error instanceof DomainError) && phone.isRunning()) {
          throw error;
        }
      });
    }
  }
  await (timing === 'after' ? synchronizePhone(user) : earlySync);
}
