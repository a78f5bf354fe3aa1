import { EventEmitter } from 'node:events';
import { createCommandService } from './commands.js';
import { createJobService } from './jobs.js';
import { createMediaService } from './media.js';
import { createProjectService } from './projects.js';
import { createSignInService } from './signIn.js';
import { createTokenService } from './tokens.js';
import { createTransactionService } from './transactions.js';

/** Returns `dependencies` with the services built on them. Each may use those above it. */
export function createServices(dependencies) {
  const services = { ...dependencies, changeEvents: new EventEmitter() };
  services.transactions = createTransactionService(services);
  services.commands = createCommandService(services);
  services.jobs = createJobService(services);
  services.media = createMediaService(services);
  services.tokens = createTokenService(services);
  services.signIn = createSignInService(services);
  services.projects = createProjectService(services);
  return services;
}
