import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps `messages`, or rejects them while `isRejecting`. */
export async function startMailbox() {
  const mailbox = { messages: [], isRejecting: false };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, callback) =>
      callback(mailbox.isRejecting ? new Error(`${address} is refused`) : null),
    onData(stream, _session, callback) {
      simpleParser(stream).then(message => {
        mailbox.messages.push(message);
        callback();
      }, callback);
    },
  });
  // A killed server process resets its connection.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    /** The passcode in the latest message to `email`. */
    readPasscode: email =>
      mailbox.messages
        .findLast(({ to }) => to.value[0].address === email)
        ?.text.match(/\b\d{6}\b/)[0],
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  });
}
