import { accessSync, constants, mkdirSync, readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import express from 'express';

const LOOPBACK_HOST = '127.0.0.1';
const LOOPBACK_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;
const LOG_LEVELS = ['info', 'warn', 'error'];
const PROXY_COUNTS_BY_WORD = { false: 0, true: 1 };

export class SettingError extends Error {}

/** Ends a process that could not start. A SettingError is printed as one line. */
export function exitWithError(error) {
  console.error(error instanceof SettingError ? error.message : error);
  process.exit(1);
}

// A parser returns the setting's value. It throws or returns undefined for invalid text.
const acceptIf = isValid => text => (isValid(text) ? text : undefined);

const parseInteger = (min, max) => text =>
  /^\d+$/.test(text) && text >= min && text <= max ? Number(text) : undefined;

function parseOrigin(text) {
  const { protocol, origin, href } = new URL(text);
  return /^https?:$/.test(protocol) && href === `${origin}/`
    ? origin
    : undefined;
}

const isLoopbackUrl = url => LOOPBACK_PATTERN.test(new URL(url).hostname);

/** A password must not cross a network in clear text, so the result requires STARTTLS for one. */
function parseSmtpUrl(text) {
  const url = new URL(text);
  if (url.password && !isLoopbackUrl(url)) {
    url.searchParams.set('requireTLS', 'true');
  }
  return /^smtps?:$/.test(url.protocol) && url.hostname ? url.href : undefined;
}

/** Returns null for `*`, which allows anyone. */
function parseEmailList(text) {
  if (text === '*') {
    return null;
  }
  const emails = text.toLowerCase().match(/[^\s,;]+/g);
  return emails.every(email => /^[^@<>]+@[^@<>]+$/.test(email))
    ? emails
    : undefined;
}

// Express's own `true` would trust an address that the client supplied, so here it means one proxy.
function parseTrustProxy(text) {
  const value = PROXY_COUNTS_BY_WORD[text] ?? parseInteger(0, 99)(text) ?? text;
  express().set('trust proxy', value);
  return value || false;
}

function prepareDirectory(directory) {
  mkdirSync(directory, { recursive: true });
  accessSync(directory, constants.W_OK);
  return directory;
}

function readTls(readSetting) {
  const expectation = 'the path of a readable PEM file';
  const readPemFile = part => file => {
    const pem = readFileSync(file);
    createSecureContext({ [part]: pem });
    return pem;
  };
  const cert = readSetting('TLS_CERT_FILE', expectation, readPemFile('cert'));
  const key = readSetting('TLS_KEY_FILE', expectation, readPemFile('key'));
  try {
    createSecureContext({ cert, key });
  } catch {
    throw new SettingError('TLS_KEY_FILE must hold the key of TLS_CERT_FILE');
  }
  return { cert, key };
}

/**
 * Reads the server's settings from `environment`, and creates the media directory.
 * A SettingError names a missing or invalid setting, and never quotes a secret.
 */
export function readSettings(environment) {
  function readSetting(name, expectation, parse, defaultValue) {
    const text = environment[name]?.trim();
    try {
      const value = text ? parse(text) : defaultValue;
      if (value !== undefined) {
        return value;
      }
    } catch {
      // Reported below.
    }
    throw new SettingError(`${name} must be set to ${expectation}`);
  }

  const host = readSetting('HOST', 'an address', String, LOOPBACK_HOST);
  const tls =
    environment.TLS_CERT_FILE || environment.TLS_KEY_FILE
      ? readTls(readSetting)
      : null;
  const trustProxy = readSetting(
    'TRUST_PROXY',
    'the number of proxies, or their comma-separated addresses or subnets',
    parseTrustProxy,
    false,
  );
  if (host !== LOOPBACK_HOST && !tls && !trustProxy) {
    throw new SettingError(
      `HOST ${host} needs TLS_CERT_FILE with TLS_KEY_FILE, or TRUST_PROXY`,
    );
  }
  const publicUrl = readSetting(
    'PUBLIC_URL',
    'the http:// or https:// address that staff use, without a path',
    parseOrigin,
    tls || trustProxy ? undefined : null,
  );
  const isExposed =
    tls || trustProxy || (publicUrl && !isLoopbackUrl(publicUrl));
  return {
    publicUrl,
    host,
    tls,
    trustProxy,
    port: readSetting('PORT', 'a port number', parseInteger(0, 65535), 3000),
    // An `options` parameter would replace the session settings of createPool.
    databaseUrl: readSetting(
      'DATABASE_URL',
      'a postgres:// address without an options parameter',
      acceptIf(text => /^postgres(ql)?:\/\/(?!.*[?&]options=)/.test(text)),
    ),
    appSecret: readSetting(
      'APP_SECRET',
      'at least 32 random characters',
      acceptIf(text => text.length >= 32),
    ),
    smtpUrl: readSetting(
      'SMTP_URL',
      'an smtp:// or smtps:// address',
      parseSmtpUrl,
    ),
    mailFrom: readSetting(
      'MAIL_FROM',
      'an e-mail address',
      acceptIf(text => /\S@\S/.test(text)),
    ),
    mediaDirectory: readSetting(
      'MEDIA_DIRECTORY',
      'a writable directory',
      prepareDirectory,
    ),
    projectCreatorEmails: readSetting(
      'PROJECT_CREATOR_EMAILS',
      'the comma-separated e-mail addresses that may create projects, or * for anyone',
      parseEmailList,
      isExposed ? undefined : null,
    ),
    dailyUploadQuota: readSetting(
      'DAILY_UPLOAD_QUOTA',
      'a number of photos from 1 to 100000',
      parseInteger(1, 100_000),
      null,
    ),
    dailyMailLimit: readSetting(
      'DAILY_MAIL_LIMIT',
      'a number of messages from 1 to 1000000',
      parseInteger(1, 1_000_000),
      null,
    ),
    databasePoolSize: readSetting(
      'DATABASE_POOL_SIZE',
      'a number of connections from 4 to 200',
      parseInteger(4, 200),
      10,
    ),
    logLevel: readSetting(
      'LOG_LEVEL',
      `one of ${LOG_LEVELS.join(', ')}`,
      acceptIf(text => LOG_LEVELS.includes(text)),
      'info',
    ),
  };
}
