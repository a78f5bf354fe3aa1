import { expect } from 'expect';
import parseFile from '../../../backend/services/spreadsheets/parseFile.js';

export const PROJECT = {
  country: 'US',
  currency: 'USD',
  locale: 'en-US',
  timeZone: 'Asia/Shanghai',
};

export const parseContent = async (entity, content, options) =>
  parseFile({
    entity,
    bytes: Buffer.from(await content),
    project: PROJECT,
    ...options,
  });

/** The values of each row that is not skipped, or the code of its first error. */
export async function readRows(...parseArguments) {
  const { rows, columnErrors } = await parseContent(...parseArguments);
  expect(columnErrors).toEqual([]);
  return rows
    .filter(({ skipReason }) => !skipReason)
    .map(({ values, errors }) => errors[0]?.code ?? values);
}
