import { readFileSync } from 'node:fs';

const LOOPBACK_HOST = '127.0.0.1';

export class SettingError extends Error {}

const hasProtocol =
  (...protocols) =>
  text =>
    URL.canParse(text) && protocols.includes(new URL(text).protocol);

/** Reads the server's settings from `environment`. A SettingError names a missing or bad one. */
export function readSettings(environment) {
  function readSetting(name, expectation, isValid, defaultValue) {
    const value = environment[name] || defaultValue;
    if (value === undefined || !isValid(value)) {
      throw new SettingError(`${name} must be set to ${expectation}`);
    }
    return value;
  }

  function readSettingFile(name) {
    try {
      return readFileSync(environment[name]);
    } catch {
      throw new SettingError(
        `${name} must be set to the path of a readable PEM file`,
      );
    }
  }

  const { HOST, TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY } = environment;
  const host = HOST || LOOPBACK_HOST;
  const hasTls = Boolean(TLS_CERT_FILE || TLS_KEY_FILE);
  if (host !== LOOPBACK_HOST && !hasTls && !TRUST_PROXY) {
    throw new SettingError(
      `HOST ${host} needs TLS_CERT_FILE with TLS_KEY_FILE, or TRUST_PROXY`,
    );
  }
  return {
    databaseUrl: readSetting('DATABASE_URL', 'a postgres:// address', text =>
      /^postgres(ql)?:\/\//.test(text),
    ),
    appSecret: readSetting(
      'APP_SECRET',
      'at least 32 random characters',
      text => text.length >= 32,
    ),
    smtpUrl: readSetting(
      'SMTP_URL',
      'an smtp:// or smtps:// address',
      hasProtocol('smtp:', 'smtps:'),
    ),
    mailFrom: readSetting('MAIL_FROM', 'an e-mail address', text =>
      text.includes('@'),
    ),
    mediaDirectory: readSetting(
      'MEDIA_DIRECTORY',
      'a writable directory',
      Boolean,
    ),
    port: Number(
      readSetting(
        'PORT',
        'a port number',
        text => /^\d+$/.test(text) && text <= 65535,
        '3000',
      ),
    ),
    host,
    tls: hasTls
      ? {
          cert: readSettingFile('TLS_CERT_FILE'),
          key: readSettingFile('TLS_KEY_FILE'),
        }
      : null,
    trustProxy: /^\d+$/.test(TRUST_PROXY)
      ? Number(TRUST_PROXY)
      : TRUST_PROXY || false,
  };
}
