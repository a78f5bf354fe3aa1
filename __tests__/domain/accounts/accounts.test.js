import { describe, it } from 'node:test';
import { formatPhone, parsePhone } from '@estatecrew/domain/accounts/phones.js';
import { inferCountry } from '@estatecrew/domain/accounts/signIn.js';
import { parseInput } from '@estatecrew/domain/core/fields.js';
import {
  completeSettings,
  deriveOrderPrefix,
  projectSchema,
} from '@estatecrew/domain/projects/settings.js';
import { expect } from 'expect';
import moment from 'moment-timezone';
import { parseServerAddress } from '../../../src/screens/Auth/utils/serverAddress.js';

describe('project defaults', () => {
  it('derives the order prefix from the name', () => {
    expect(
      [
        'Riverside Gardens',
        'maple',
        "St. Anne's Court 2",
        'Résidence Étoile',
        '滨江花园',
      ].map(deriveOrderPrefix),
    ).toEqual(['RG', 'MA', 'SAC', 'RE', 'WO']);
  });

  it("takes the country from the device's time zone, then its locale", () => {
    for (const [timeZone, locale, expected] of [
      ['Asia/Shanghai', 'en-US', 'CN'],
      ['Asia/Tokyo', 'en-US', 'JP'],
      ['Asia/Singapore', 'zh-Hans-CN', 'SG'],
      ['America/Toronto', 'en-CA', 'CA'],
      ['UTC', 'zh-Hans-CN', 'CN'],
    ]) {
      expect(inferCountry(timeZone, locale)).toBe(expected);
    }
  });

  it('gives valid settings in every time zone', () => {
    for (const timeZone of moment.tz.names()) {
      const settings = completeSettings({
        name: 'A',
        addressText: 'B',
        timeZone,
      });
      expect(parseInput(projectSchema, settings)).toEqual(settings);
    }
  });
});

describe('phone numbers', () => {
  it('reads a number as people type it', () => {
    for (const text of [
      '13800138000',
      '138-0013-8000',
      '＋８６ １３８００１３８０００',
      '8613800138000',
      formatPhone('+8613800138000'),
    ]) {
      expect(parsePhone(text, 'CN')).toBe('+8613800138000');
    }
  });

  it('rejects text that is no number', () => {
    for (const text of ['138', 'none', '+999 1234 5678']) {
      expect(() => parsePhone(text, 'CN')).toThrow('phone is neither');
    }
  });
});

describe('server address', () => {
  it('reduces a typed or pasted address to its origin', () => {
    for (const text of [
      ' Crew.Example.com:8443 ',
      'https://crew.example.com:8443/app/',
    ]) {
      expect(parseServerAddress(text, {})).toBe(
        'https://crew.example.com:8443',
      );
    }
  });

  it('rejects other schemes, and HTTP unless the platform allows it', () => {
    const address = 'http://crew.example.com';
    expect(parseServerAddress(address, { allowsHttp: true })).toBe(address);
    expect(() => parseServerAddress(address, {})).toThrow('must be https');
    for (const text of [
      '',
      'ftp://crew.example.com',
      'user@crew.example.com',
    ]) {
      expect(() => parseServerAddress(text, {})).toThrow('has no host');
    }
  });
});
