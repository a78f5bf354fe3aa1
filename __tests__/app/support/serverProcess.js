// Runs in a child process, because the server's ES modules do not load under React Native's Jest preset.
import { seedDemoCommunity } from '../../../dev/demo/index.js';
import { startProductionServer } from '../../support/productionServer.js';

// The Node tests run at the same time, and need most of PostgreSQL's connections.
const server = await startProductionServer({ DATABASE_POOL_SIZE: '4' });

const HANDLERS = {
  createCommunity: () => server.createCommunity(),
  seedDemoCommunity: () => seedDemoCommunity(server.services),
  readPasscode: email => server.mailbox.readPasscode(email),
};

process.on('message', async ({ name, argument }) =>
  process.send({ result: await HANDLERS[name](argument) }),
);
process.on('disconnect', () => server.close());
process.send({ result: server.url });
