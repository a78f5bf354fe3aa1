import { EventEmitter } from 'node:events';
import { createCommandService } from './commands/commands.js';
import { createInviteService } from './projects/invites.js';
import { createJobService } from './commands/jobs.js';
import { createMediaService } from './media/media.js';
import { createPasscodeService } from './auth/passcodes.js';
import { createProjectService } from './projects/projects.js';
import { createRateLimitService } from './auth/rateLimits.js';
import { createRecentChanges } from './sync/recentChanges.js';
import { createSignInService } from './auth/signIn.js';
import { createTokenService } from './auth/tokens.js';
import { createTransactionService } from './commands/transactions.js';
import { createUserService } from './auth/users.js';

/** Returns `dependencies` with the services built on them. Each may use those above it. */
export function createServices(dependencies) {
  const services = { ...dependencies, changeEvents: new EventEmitter() };
  services.recentChanges = createRecentChanges(services);
  services.transactions = createTransactionService(services);
  services.commands = createCommandService(services);
  services.jobs = createJobService(services);
  services.media = createMediaService(services);
  services.rateLimits = createRateLimitService(services);
  services.tokens = createTokenService(services);
  services.passcodes = createPasscodeService(services);
  services.signIn = createSignInService(services);
  services.projects = createProjectService(services);
  services.invites = createInviteService(services);
  services.users = createUserService(services);
  return services;
}
