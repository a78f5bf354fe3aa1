import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or else the first of `preferredNames` and EXECUTABLE_NAMES that is on PATH. */
export function findChromium(preferredNames = []) {
  const candidates = [...preferredNames, ...EXECUTABLE_NAMES].flatMap(name =>
    process.env.PATH.split(path.delimiter).map(directory =>
      path.join(directory, name),
    ),
  );
  const executablePath =
    process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH',
    );
  }
  return executablePath;
}
