import { DomainError } from '@estatecrew/domain/core/errors.js';
import { defineIdField, parseInput } from '@estatecrew/domain/core/fields.js';
import { deriveId } from '@estatecrew/domain/core/ids.js';
import {
  inviteSchema,
  projectSchema,
} from '@estatecrew/domain/projects/settings.js';

const createSchema = projectSchema.shape({ id: defineIdField() });

function assertOwnAccount({ managedProjectId }) {
  if (managedProjectId) {
    throw new DomainError(
      'forbidden',
      `the account is managed by project ${managedProjectId}`,
    );
  }
}

function assertCanCreate(user, { projectCreatorEmails }) {
  assertOwnAccount(user);
  if (projectCreatorEmails && !projectCreatorEmails.includes(user.email)) {
    throw new DomainError(
      'project_creation_restricted',
      "the account's e-mail address is not a listed project creator",
      { status: 403 },
    );
  }
}

export async function listProjects({ services, access }, response) {
  response.json({
    data: await services.projects.listProjects(access.user),
    nextCursor: null,
  });
}

export async function createProject(request, response) {
  const { services, access, idempotencyKey, body = {} } = request;
  assertCanCreate(access.user, services.config);
  const settings = parseInput(createSchema, body);
  settings.id ??= idempotencyKey && deriveId(access.user.id, idempotencyKey);
  response.status(201).json({
    data: await services.projects.createProject(access.user, settings),
  });
}

export async function joinProject({ services, access, body = {} }, response) {
  assertOwnAccount(access.user);
  const { inviteCode } = parseInput(inviteSchema, body);
  response.status(201).json({
    data: await services.invites.joinProject(access.user, inviteCode),
  });
}
