import { createConsoleMailer } from './mailConsole.js';

const MAX_ENTRY_COUNT = 20;

/** Collects passcodes for the dev panel, from phone sign-ins and from the mail that `mailer` is given. */
export function createPasscodeConsole() {
  let entries = [];
  function showPasscode({ contact, code }) {
    entries = [{ contact, code }, ...entries].slice(0, MAX_ENTRY_COUNT);
  }
  return {
    showPasscode,
    listEntries: () => entries,
    mailer: createConsoleMailer(showPasscode),
  };
}
