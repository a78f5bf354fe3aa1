import { DomainError } from '@estatecrew/domain/core/errors.js';
import nodemailer from 'nodemailer';

// Shorter than the app's request timeout, so that the user sees the cause.
const SMTP_TIMEOUT_MS = 10_000;
// Shorter than the shutdown timeout.
const QUEUED_MAIL_TIMEOUT_MS = 20_000;
export const QUEUED_MAIL_CONNECTION_COUNT = 4;

/** `sendMail` is for passcodes, and opens its own connection. `sendQueuedMail` uses a pool, and rejects with Nodemailer's error. */
export function createMailer({ smtpUrl, mailFrom }) {
  const createTransport = options =>
    nodemailer.createTransport(
      {
        url: smtpUrl,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
        ...options,
      },
      { from: mailFrom },
    );
  const transport = createTransport();
  const pool = createTransport({
    pool: true,
    maxConnections: QUEUED_MAIL_CONNECTION_COUNT,
    // The mail queue retries.
    maxRequeues: 0,
    socketTimeout: QUEUED_MAIL_TIMEOUT_MS,
  });
  return {
    sendQueuedMail: message => pool.sendMail(message),
    close: () => pool.close(),
    sendMail: message =>
      transport.sendMail(message).catch(cause => {
        throw new DomainError(
          'mail_failed',
          `the SMTP server did not accept the message (${cause.code})`,
          { cause },
        );
      }),
  };
}
