import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import {
  CHECK_KINDS,
  DEVICE_STATUSES,
  TASK_STATUSES,
} from '@estatecrew/domain/checks/rules.js';
import { ERROR_STATUSES } from '@estatecrew/domain/core/errors.js';
import { ROLES } from '@estatecrew/domain/core/roles.js';
import {
  BILL_STATUSES,
  PAYMENT_METHODS,
} from '@estatecrew/domain/billing/rules.js';
import {
  ORDER_TYPES,
  PRIORITIES,
  STATUS_GROUPS,
} from '@estatecrew/domain/orders/rules.js';
import { RUN_STATUSES } from '@estatecrew/domain/patrol/rules.js';
import {
  auditActions,
  auditTopics,
  commands,
  reminderKinds,
} from '@estatecrew/domain/registry.js';
import { expect } from 'expect';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;

const readFiles = (directory, pathPattern) =>
  readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter(name => pathPattern.test(name) && !name.includes('node_modules'))
    .map(name =>
      readFileSync(path.join(ROOT_DIRECTORY, directory, name), 'utf8'),
    );

const readSource = (...directories) =>
  directories
    .flatMap(directory => readFiles(directory, /\.(js|eta)$/))
    .join('\n');

/** The distinct values of the first group of `pattern` in `text`, sorted. */
const listCaptures = (text, pattern) =>
  [...new Set(Array.from(text.matchAll(pattern), match => match[1]))].sort();

const flattenBundle = (bundle, prefix = '') =>
  Object.entries(bundle).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenBundle(value, `${prefix}${name}.`),
  );

/** The `[key, text]` pairs of every file of `language`. */
const readEntries = language =>
  readFiles(`domain/locales/${language}`, /\.json$/).flatMap(text =>
    flattenBundle(JSON.parse(text)),
  );

const removePluralSuffix = key => key.replace(PLURAL_SUFFIX_PATTERN, '');

/** Maps each key of `language` to the placeholders in all its plural forms. */
function indexPlaceholders(language) {
  const texts = {};
  for (const [key, text] of readEntries(language)) {
    (texts[removePluralSuffix(key)] ??= []).push(text);
  }
  return Object.fromEntries(
    Object.entries(texts).map(([key, forms]) => [
      key,
      listCaptures(forms.join(), /\{\{(.+?)\}\}/g),
    ]),
  );
}

const languages = readdirSync(
  path.join(ROOT_DIRECTORY, 'domain/locales'),
).filter(name => !path.extname(name));
const keys = Object.keys(indexPlaceholders('en'));
const namespacePattern = listCaptures(keys.join('\n'), /^(\w+)\./gm).join('|');
const listMissingKeys = expectedKeys =>
  expectedKeys.filter(key => !keys.includes(key));

const appSource = readSource('src', 'web');
const domainSource = readSource('domain');
const productSource = [appSource, domainSource, readSource('backend')].join(
  '\n',
);

const quotedKeys = [
  ...listCaptures(productSource, /\bt\(\s*'([^']+)'/g),
  ...listCaptures(
    productSource,
    new RegExp(`'((?:${namespacePattern})(?:\\.[\\w-]+)+)'`, 'g'),
  ),
];

// A key with texts below it is the prefix of an enum's labels.
const isLabelPrefix = prefix => keys.some(key => key.startsWith(`${prefix}.`));
const literalKeys = quotedKeys.filter(key => !isLabelPrefix(key));

// One pattern for each key written as `prefix.${value}`, with a group for each value.
const keyPatterns = listCaptures(
  productSource,
  new RegExp(`\`((?:${namespacePattern})\\.[\\w.]*\\$\\{[^\`]+)\``, 'g'),
)
  .concat(
    listCaptures(domainSource, /defineEnumColumn\('([\w.]+)'/g).map(
      prefix => `${prefix}.\${value}`,
    ),
  )
  .map(template => {
    const parts = template.split(/\$\{.+?\}/);
    return new RegExp(`^${parts.join('([\\w+-]+)').replaceAll('.', '\\.')}$`);
  });

for (const language of languages) {
  describe(`language ${language}`, () => {
    const entries = readEntries(language);
    const fullKeys = entries.map(([key]) => key);

    test('its index imports each of its files', () => {
      const directory = `domain/locales/${language}`;
      expect(listCaptures(readSource(directory), /'\.\/(\w+\.json)'/g)).toEqual(
        readdirSync(path.join(ROOT_DIRECTORY, directory))
          .filter(name => name.endsWith('.json'))
          .sort(),
      );
    });

    test('no key is defined twice or has an empty text', () => {
      expect(
        entries.filter(
          ([key, text], index) => !text || fullKeys.indexOf(key) !== index,
        ),
      ).toEqual([]);
    });

    test('a counted text has each plural form of the language', () => {
      const { pluralCategories } = new Intl.PluralRules(
        language,
      ).resolvedOptions();
      const missingKeys = readEntries('en')
        .filter(([key]) => PLURAL_SUFFIX_PATTERN.test(key))
        .flatMap(([key]) =>
          pluralCategories.map(form => `${removePluralSuffix(key)}_${form}`),
        )
        .filter(key => !fullKeys.includes(key));
      expect(missingKeys).toEqual([]);
    });

    if (language !== 'en') {
      test('its keys and placeholders are those of English', () => {
        expect(indexPlaceholders(language)).toEqual(indexPlaceholders('en'));
      });
    }
  });
}

test('each key in the code has a text', () => {
  expect(listMissingKeys(literalKeys)).toEqual([]);
  expect(
    keyPatterns.filter(pattern => !keys.some(key => pattern.test(key))),
  ).toEqual([]);
});

test('each text is used by the code', () => {
  const tokens = new Set([
    ...listCaptures(productSource, /(\w+)/g),
    ...listCaptures(productSource, /'([\w+-]+)'/g),
  ]);
  const isUsed = key =>
    literalKeys.includes(key) ||
    keyPatterns.some(pattern =>
      key
        .match(pattern)
        ?.slice(1)
        .every(value => tokens.has(value)),
    );
  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});

test('each error code has a text', () => {
  const codes = [
    ...Object.keys(ERROR_STATUSES),
    ...listCaptures(
      productSource,
      /(?:(?:Domain|Field|Adapter)Error\(|\bcode:)\s*'([a-z_]+)'/g,
    ),
    // The domain uses snake case for error codes only.
    ...listCaptures(domainSource, /'([a-z]+(?:_[a-z]+)+)'/g),
  ];
  const errorKeys = codes
    .filter(code => !keys.includes(`imports.causes.${code}`))
    .map(code => `errors.${code}`);
  expect(errorKeys).toContain('errors.invalid_transition');
  expect(listMissingKeys(errorKeys)).toEqual([]);
});

// These are never queued, or their area's `describeItem` gives the title.
const UNTITLED_COMMANDS = [
  'updateMember',
  'generateBills',
  'recordHandover',
  'createArea',
  'updateArea',
  'markRemindersRead',
  'addOrderEvent',
];

const VALUES_BY_PREFIX = {
  commands: Object.keys(commands).filter(
    name => !UNTITLED_COMMANDS.includes(name),
  ),
  screens: listCaptures(
    readFiles('src/screens', /index\.js$/).join('\n'),
    /name: '(\w+)',\s+path:/g,
  ),
  reminderKinds,
  auditActions,
  'audit.topics': Object.keys(auditTopics),
  // A panel by interval is a chart, which has no column for it.
  'reports.dimensions': listCaptures(
    appSource,
    /dimension: '(?!interval)(\w+)'/g,
  ),
  roles: ROLES,
  'orders.types': ORDER_TYPES,
  'orders.priorities': PRIORITIES,
  'orders.statuses': Object.values(STATUS_GROUPS).flat(),
  'patrol.statuses': RUN_STATUSES,
  'checks.kinds': CHECK_KINDS,
  'checks.statuses': TASK_STATUSES,
  'devices.statuses': DEVICE_STATUSES,
  'fees.statuses': BILL_STATUSES,
  'fees.methods': PAYMENT_METHODS,
};

for (const [prefix, values] of Object.entries(VALUES_BY_PREFIX)) {
  test(`${prefix} has a text for each value`, () => {
    expect(values).not.toHaveLength(0);
    expect(listMissingKeys(values.map(value => `${prefix}.${value}`))).toEqual(
      [],
    );
  });
}
