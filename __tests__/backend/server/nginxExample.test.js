import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import { expect } from 'expect';

const [example] = readFileSync(
  new URL('../../../docs/operations.md', import.meta.url),
  'utf8',
).match(/```nginx\n.*?```/s);

it('logs no URL, header or network address', () => {
  const [, name, format] = example.match(/^log_format (\w+) '(.*)';$/m);
  expect(format.match(/\$\w+/g)).toEqual([
    '$time_iso8601',
    '$request_method',
    '$status',
    '$body_bytes_sent',
    '$request_time',
  ]);
  expect(example.match(/access_log .*/g)).toEqual([
    expect.stringMatching(` ${name};$`),
  ]);
  expect(example).toMatch(/error_log \S+ emerg;/);
});

it('waits ten minutes for the response to an import', () => {
  expect(
    Number(example.match(/proxy_read_timeout (\d+)s;/)[1]),
  ).toBeGreaterThanOrEqual(600);
});
