import { EventEmitter } from 'node:events';
import { createAddressLimits } from './addressLimits.js';
import { createCommandService } from './commands.js';
import { createInviteService } from './invites.js';
import { createJobService } from './jobs.js';
import { createMediaService } from './media.js';
import { createPasscodeService } from './passcodes.js';
import { createProjectService } from './projects.js';
import { createRecentChanges } from './recentChanges.js';
import { createRecordCache } from './recordCache.js';
import { createSignInService } from './signIn.js';
import { createTokenService } from './tokens.js';
import { createTransactionService } from './transactions.js';
import { createUserService } from './users.js';

/** Returns `dependencies` with the services built on them. Each may use those above it. */
export function createServices(dependencies) {
  const services = { ...dependencies, changeEvents: new EventEmitter() };
  services.recordCache = createRecordCache(services);
  services.recentChanges = createRecentChanges(services);
  services.transactions = createTransactionService(services);
  services.commands = createCommandService(services);
  services.jobs = createJobService(services);
  services.media = createMediaService(services);
  services.tokens = createTokenService(services);
  services.passcodes = createPasscodeService(services);
  services.signIn = createSignInService(services);
  services.projects = createProjectService(services);
  services.invites = createInviteService(services);
  services.users = createUserService(services);
  services.addressLimits = createAddressLimits();
  return services;
}
