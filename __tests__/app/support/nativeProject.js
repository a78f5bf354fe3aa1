import { readdirSync, readFileSync } from 'node:fs';

export const readText = filePath => readFileSync(filePath, 'utf8');

export const ADAPTER_SOURCE = readdirSync('src/platform', { recursive: true })
  .filter(name => name.endsWith('.js'))
  .map(name => readText(`src/platform/${name}`))
  .join('\n');

/** The distinct first groups of `pattern` in the adapters. There must be one, or the pattern is out of date. */
export function findInAdapters(pattern) {
  const matches = [
    ...new Set([...ADAPTER_SOURCE.matchAll(pattern)].map(([, name]) => name)),
  ];
  expect(matches).not.toEqual([]);
  return matches;
}
