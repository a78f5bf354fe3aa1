import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { EVENT_RULES } from '@estatecrew/domain/orders/rules.js';
import { commands } from '@estatecrew/domain/registry.js';
import { expect } from 'expect';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const DOMAIN_IMPORT_PATTERN = /import \{([^}]*)\} from '@estatecrew\/domain\//g;
const DOUBLE_TAP_PATTERN = /doubleTap\([^;]*,\s*'([\w-]+)'[\s,\d]*\);/g;
// No control sends these.
const AUTOMATIC_COMMANDS = [
  'addTrackPoints',
  'reportPatrolSteps',
  'reportReceipts',
];

/** The first group of each match of `pattern` in the JavaScript files under `directory`. */
const listMatches = (directory, pattern) =>
  readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter(name => name.endsWith('.js'))
    .map(name =>
      readFileSync(path.join(ROOT_DIRECTORY, directory, name), 'utf8'),
    )
    .flatMap(text => Array.from(text.matchAll(pattern), match => match[1]));

test('each command that the app imports, and each order event, has a double-tap case', () => {
  const appCommands = listMatches('src', DOMAIN_IMPORT_PATTERN)
    .flatMap(names => names.match(/\w+/g))
    .filter(name => Object.hasOwn(commands, name));
  const coveredNames = [
    'addOrderEvent',
    ...AUTOMATIC_COMMANDS,
    ...listMatches('__tests__/e2e/shell/doubleTaps', DOUBLE_TAP_PATTERN),
  ];
  expect(appCommands).toContain('createOrder');
  expect(
    [...new Set(appCommands), ...Object.keys(EVENT_RULES)].filter(
      name => !coveredNames.includes(name),
    ),
  ).toEqual([]);
});
