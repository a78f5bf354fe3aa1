import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import https from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { expect } from 'expect';
import { createMailer } from '../../../backend/config/mailer.js';
import { readSettings } from '../../../backend/config/settings.js';
import { startMailbox } from '../../support/mailbox.js';
import { startProductionServer } from '../../support/productionServer.js';

const directory = mkdtempSync(path.join(tmpdir(), 'estatecrew-settings-'));
const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://crew@127.0.0.1/crew',
  APP_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'EstateCrew <crew@example.com>',
  MEDIA_DIRECTORY: path.join(directory, 'media'),
};
const PUBLIC_URL = 'https://crew.example.com';
const LOCAL_URL = 'http://localhost:3000';

const readWith = overrides =>
  readSettings({ ...REQUIRED_SETTINGS, ...overrides });

function createCertificate(name) {
  const TLS_CERT_FILE = path.join(directory, `${name}.crt`);
  const TLS_KEY_FILE = path.join(directory, `${name}.key`);
  const options = `req -x509 -newkey rsa:2048 -nodes -subj /CN=${name} -addext subjectAltName=IP:127.0.0.1`;
  execFileSync(
    'openssl',
    [...options.split(' '), '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE],
    { stdio: 'pipe' },
  );
  return { TLS_CERT_FILE, TLS_KEY_FILE };
}

describe('settings', () => {
  after(() => rmSync(directory, { recursive: true }));

  it('defaults to loopback, where anyone may create a project', () => {
    expect(readWith({})).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      tls: null,
      trustProxy: false,
      projectCreatorEmails: null,
    });
  });

  it('lets anyone create a project with a loopback PUBLIC_URL, or with *', () => {
    for (const settings of [
      { PUBLIC_URL: LOCAL_URL },
      { PUBLIC_URL, PROJECT_CREATOR_EMAILS: ' * ' },
    ]) {
      expect(readWith(settings).projectCreatorEmails).toBeNull();
    }
  });

  it('requires TLS for an SMTP password unless the host is loopback', () => {
    for (const [SMTP_URL, expectedQuery] of [
      ['smtp://ana:p%40ss@mail.example.com:587', '?requireTLS=true'],
      [
        'smtp://ana:p%40ss@mail.example.com?requireTLS=false',
        '?requireTLS=true',
      ],
      ['smtp://ana:p%40ss@127.0.0.1.example.com', '?requireTLS=true'],
      ['smtp://ana:p%40ss@127.0.0.1:25', ''],
      ['smtp://ana:p%40ss@[::1]:25', ''],
      ['smtp://mail.example.com:25', ''],
    ]) {
      expect(readWith({ SMTP_URL }).smtpUrl).toBe(
        SMTP_URL.split('?')[0] + expectedQuery,
      );
    }
  });

  it('sends no mail with requireTLS to a server without STARTTLS', async t => {
    const mailbox = await startMailbox();
    t.after(mailbox.close);
    const mailer = createMailer(
      readWith({ SMTP_URL: `${mailbox.url}?requireTLS=true` }),
    );
    await expect(
      mailer.sendMail({ to: 'ana@example.com', text: 'Hello' }),
    ).rejects.toThrow('ETLS');
    expect(mailbox.messages).toEqual([]);
  });

  it('normalizes values as operators type them', () => {
    expect(
      readWith({
        HOST: '0.0.0.0',
        PORT: ' 8080 ',
        TRUST_PROXY: 'true',
        PUBLIC_URL: 'https://Crew.example.com/',
        PROJECT_CREATOR_EMAILS: 'Ana@Example.com, bo@example.com,',
        DAILY_UPLOAD_QUOTA: '50',
      }),
    ).toMatchObject({
      port: 8080,
      trustProxy: 1,
      publicUrl: PUBLIC_URL,
      projectCreatorEmails: ['ana@example.com', 'bo@example.com'],
      dailyUploadQuota: 50,
    });
  });

  for (const [name, value, others] of [
    ...Object.keys(REQUIRED_SETTINGS).map(required => [required, undefined]),
    ['DATABASE_URL', 'mysql://127.0.0.1/crew'],
    ['DATABASE_URL', 'postgres://127.0.0.1/crew?options=-cTimeZone=PRC'],
    ['APP_SECRET', 'short'],
    ['SMTP_URL', 'mail.example.com:587'],
    ['MAIL_FROM', 'EstateCrew'],
    ['MEDIA_DIRECTORY', '/dev/null/media'],
    ['PORT', '65536'],
    ['PUBLIC_URL', 'crew.example.com'],
    ['PUBLIC_URL', `${PUBLIC_URL}/crew`],
    ['PUBLIC_URL', undefined, { TRUST_PROXY: '1' }],
    ['HOST', '0.0.0.0'],
    ['HOST', '::', { TRUST_PROXY: 'false' }],
    ['TRUST_PROXY', 'nginx'],
    ['TLS_CERT_FILE', '/dev/null/crew.crt'],
    ['PROJECT_CREATOR_EMAILS', undefined, { PUBLIC_URL }],
    ['PROJECT_CREATOR_EMAILS', '', { TRUST_PROXY: '1', PUBLIC_URL: LOCAL_URL }],
    ['PROJECT_CREATOR_EMAILS', 'ana'],
    ['PROJECT_CREATOR_EMAILS', ','],
    ['DAILY_UPLOAD_QUOTA', '0'],
    ['DATABASE_POOL_SIZE', '1'],
    ['LOG_LEVEL', 'verbose'],
  ]) {
    it(`names ${name} when it is ${value ?? 'missing'}`, () => {
      expect(() => readWith({ ...others, [name]: value })).toThrow(
        new RegExp(`^${name} `),
      );
    });
  }

  it('serves TLS, and exits with one line for a bad setting or a newer database', async t => {
    const certificate = createCertificate('first');
    const server = await startProductionServer({
      ...certificate,
      PUBLIC_URL: LOCAL_URL,
      PROJECT_CREATOR_EMAILS: '*',
    });
    t.after(server.close);
    const [response] = await once(
      https.get(`${server.url}/health`, {
        ca: readFileSync(certificate.TLS_CERT_FILE),
        agent: false,
      }),
      'response',
    );
    expect(response.resume().statusCode).toBe(200);

    for (const [name, value] of Object.entries({
      TLS_KEY_FILE: createCertificate('second').TLS_KEY_FILE,
      DATABASE_URL: server.databaseUrl.replace('_test_', '_absent_'),
      PORT: new URL(server.url).port,
      PROJECT_CREATOR_EMAILS: '',
    })) {
      await expect(server.addProcess({ [name]: value })).rejects.toThrow(
        new RegExp(`^server exited with code 1: .*${name} .*\n$`),
      );
    }

    await server.services.models.execute({
      text: "INSERT INTO knex_migrations (name) VALUES ('999_future.js')",
    });
    await expect(server.addProcess()).rejects.toThrow(
      /^server exited with code 1: .* newer version .*999_future.*\n$/,
    );
  });
});
