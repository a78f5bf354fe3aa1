import { randomUUID } from 'node:crypto';

const MAX_MESSAGE_COUNT = 200;

/** The dev server's mailer. Passcodes go to `showPasscode`, and residents' mail is kept for the dev panel. */
export function createConsoleMailer(showPasscode) {
  let messages = [];
  return {
    sendMail: async ({ to, text }) =>
      showPasscode({ contact: to, code: text.match(/\d{6}/)[0] }),
    async sendQueuedMail({ to, subject, html }) {
      const message = { id: randomUUID(), to: to.address, subject, html };
      messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
    },
    close() {},
    /** The residents' latest messages, newest first. */
    listMessages: () => messages,
  };
}
