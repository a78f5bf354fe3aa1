import { DomainError } from './errors.js';
import { defineObjectField } from './fields.js';
import { hasAnyRole } from './roles.js';

/**
 * Defines a write that the app, the server and the in-memory fake all run.
 *
 * - `method`, `path`: its route. With `:id` in the path the command acts on the
 *   `entity` record with that id, which must be visible to the actor unless
 *   `checksVisibility` is false or `acceptsFormerReader(target, actor, payload)`
 *   is true. Otherwise `recordId` is the id to create.
 * - `roles`: who may run it besides managers. Omitted, any member may. With
 *   `acceptsFormerRoles`, so may one who held such a role, since their queued evidence counts.
 * - `schema`: the payload.
 * - `checksVersion(payload)`: whether the request must carry the target's version.
 * - `run(context)`: a generator that returns the `resultEntity` record of the
 *   response, or plain data if `resultEntity` is null. See core/execute.js.
 * - `rejection`: `{ resultEntity, *run(context, error) }`. The server runs it when
 *   the command is rejected, for removed members too, and responds 202 with the
 *   record that it returns. It rethrows `error` to keep the rejection.
 * - `getSubstituteId(recordId, userId)`: the record that the server may give the
 *   user in place of the target. If the app has only that one, the command runs on it.
 *
 * The app's queue also reads:
 *
 * - `dropLink(payload, record)`: the payload without its link to `record`, or null if it needs
 *   that link. It is called when the user's own creation of `record` has failed, which would
 *   otherwise hold the command, or when it is absent from the server. `record` may have only `id`.
 * - `isResentAfterRestore`: whether it takes money, which the app reports after a database restore.
 * - `overtakesRetries`: whether it is sent while commands on a record that it names are retried.
 * - `isSatisfied(payload, target, actor)`: whether `target` is already in the state that the
 *   command would give it. Reapply then skips the command.
 * - `toNote(payload, { target, describeFields })`: the payload, or payloads, that keep the user's
 *   text and photos as a note when the action is no longer possible, or null.
 *   `noteCommandName` names the note's command, by default this one.
 */
export const defineCommand = definition => ({
  method: 'post',
  schema: defineObjectField({}),
  checksVersion: () => definition.method === 'patch',
  checksVisibility: true,
  hasTarget: definition.path.includes(':id'),
  resultEntity: definition.entity,
  ...definition,
});

export function assertCommandRole({ name, roles, acceptsFormerRoles }, actor) {
  const heldRoles = acceptsFormerRoles
    ? [...actor.roles, ...Object.keys(actor.formerRoles)]
    : actor.roles;
  if (roles && !hasAnyRole({ roles: heldRoles }, roles)) {
    throw new DomainError(
      'forbidden',
      `roles [${actor.roles}] may not run ${name}`,
    );
  }
}

/** Collects the values of every property in `value` whose name is among `names`. */
function collectValues(value, names) {
  const values = [];
  function visitValue(parent) {
    for (const key of Object.keys(parent)) {
      const child = parent[key];
      if (names.includes(key)) {
        values.push(...[].concat(child ?? []));
      } else if (child !== null && typeof child === 'object') {
        visitValue(child);
      }
    }
  }
  visitValue({ value });
  return values;
}

export const collectPhotoKeys = value =>
  collectValues(value, ['photoKey', 'photoKeys']);

/** As `collectPhotoKeys`, with `fileKeys`, which may name PDFs. */
export const collectMediaKeys = value => [
  ...new Set(collectValues(value, ['photoKey', 'photoKeys', 'fileKeys'])),
];
