import { test } from 'node:test';
import { truncateText } from '@estatecrew/domain/core/text.js';
import { expect } from 'expect';

test('truncateText keeps words whole, unless a word is long or the text has no spaces', () => {
  expect(truncateText('Bags pile up', 12)).toBe('Bags pile up');
  expect(truncateText('Bags pile up beside', 16)).toBe('Bags pile up…');
  expect(truncateText('Bags pile up beside', 13)).toBe('Bags pile up…');
  expect(truncateText(`A ${'x'.repeat(30)}`, 20)).toBe(`A ${'x'.repeat(17)}…`);
  expect(truncateText('3栋 楼道灯不亮了', 7)).toBe('3栋 楼道灯…');
});
