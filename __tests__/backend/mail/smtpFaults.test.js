import { once } from 'node:events';
import { it } from 'node:test';
import { expect } from 'expect';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { billAllUnits } from '../../support/modules/largeCommunity.js';
import { readCounts, waitUntilMailed } from '../../support/modules/mail.js';
import { createCsv, postImport } from '../../support/modules/spreadsheets.js';
import { startProductionServer } from '../../support/productionServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const ROOMS = Array.from({ length: 1200 }, (_, index) => 1001 + index);
const UNKNOWN_ADDRESS = 'unknown@example.com';

const getAddress = room => `owner${room}@example.com`;
const createSmtpError = responseCode =>
  Object.assign(new Error('Refused'), { responseCode });

/** An SMTP server whose `mode` is `accept`, `refuse` or `hang`. Passcode mail to `staffAddress` is always accepted. */
async function startFaultySmtp() {
  const smtp = { mode: 'accept', faultCount: 0, messages: [], port: 0 };
  const sockets = new Set();
  let smtpServer;

  function onRcptTo({ address }, _session, callback) {
    if (smtp.mode === 'accept' || address === smtp.staffAddress) {
      callback(address === UNKNOWN_ADDRESS ? createSmtpError(550) : null);
      return;
    }
    smtp.faultCount++;
    if (smtp.mode === 'refuse') {
      callback(createSmtpError(451));
    }
  }

  function onData(stream, { envelope }, callback) {
    simpleParser(stream, { skipHtmlToText: true }).then(message => {
      smtp.messages.push({
        ...message,
        recipients: envelope.rcptTo.map(({ address }) => address),
      });
      callback();
    }, callback);
  }

  smtp.start = async () => {
    smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo,
      onData,
    }).on('error', () => {});
    smtpServer.server.on('connection', socket => sockets.add(socket));
    await once(smtpServer.listen(smtp.port, '127.0.0.1'), 'listening');
    smtp.port = smtpServer.server.address().port;
  };
  smtp.stop = () => {
    sockets.forEach(socket => socket.destroy());
    return new Promise(resolve => smtpServer.close(resolve));
  };
  await smtp.start();
  return smtp;
}

it('delivers 1,200 statements from two processes through an SMTP server that rejects, hangs and restarts', async testContext => {
  const smtp = await startFaultySmtp();
  const server = await startProductionServer({
    SMTP_URL: `smtp://127.0.0.1:${smtp.port}`,
  });
  testContext.after(() => server.close().then(smtp.stop));
  const processes = [server, await server.addProcess()];
  const { manager } = await server.createCommunity();
  await postImport(
    manager,
    'units',
    createCsv([
      ['Building', 'Room', 'Owner', 'Area', 'E-mail'],
      ...ROOMS.map(room => [
        'A',
        room,
        `Owner ${room}`,
        room,
        getAddress(room),
      ]),
      ['A', 1, 'Owner without mailbox', 80, UNKNOWN_ADDRESS],
      ['A', 2, 'Owner without address', 80, ''],
    ]),
  );
  await billAllUnits(manager);
  expect(await manager.get('/mailings')).toEqual([]);

  const waitForMessages = count =>
    waitUntil(() => smtp.messages.length >= count);
  function injectFaults(mode, count) {
    Object.assign(smtp, { mode, faultCount: 0 });
    return waitUntil(() => smtp.faultCount >= count);
  }
  const mailing = await manager.post('/mailings', {
    kind: 'statement',
    to: '2999-01-01',
  });
  await waitForMessages(100);
  await injectFaults('refuse', 40);
  smtp.mode = 'accept';
  await waitForMessages(300);

  // Every connection of both processes hangs, and a passcode still leaves.
  await injectFaults('hang', 8);
  smtp.staffAddress = manager.user.email;
  await manager.post('/auth/code', { email: smtp.staffAddress });
  expect(smtp.messages.pop().subject).toBe('Your EstateCrew passcode');

  await smtp.stop();
  await waitUntil(() =>
    processes.every(({ logLines }) =>
      logLines.some(line => line.includes('ESOCKET')),
    ),
  );
  smtp.mode = 'accept';
  await smtp.start();
  await waitForMessages(600);
  expect(await processes[1].stop()).toBe(0);
  await server.addProcess();
  await waitForMessages(900);
  await waitForMessages(ROOMS.length);
  await waitUntilMailed(manager);

  const summaries = smtp.messages.map(({ recipients, to, cc, html }) => [
    ...recipients,
    ...to.value.map(({ address }) => address),
    cc,
    ...html.match(/Owner \w+/g),
    ...new Set(html.match(/\$[1-9][\d,.]+/g)),
  ]);
  expect(summaries.sort()).toEqual(
    ROOMS.map(room => [
      getAddress(room),
      getAddress(room),
      undefined,
      `Owner ${room}`,
      (room * 2.5).toLocaleString('en-US', {
        style: 'currency',
        currency: 'USD',
      }),
    ]),
  );
  expect(await readCounts(manager, mailing)).toEqual({
    sent: 1200,
    failed: 1,
    unaddressed: 1,
  });
  const { html } = await manager.get(`/mailings/${mailing.id}/printout`);
  expect(html.match(/Owner [\w ]+/g)).toEqual([
    'Owner without mailbox',
    'Owner without address',
  ]);
  expect(server.logLines.join()).not.toContain('@example.com');
});
