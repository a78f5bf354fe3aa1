import { DomainError } from '@estatecrew/domain/core/errors.js';
import nodemailer from 'nodemailer';

// Shorter than the app's request timeout, so that the user sees the cause.
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return {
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
