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
    mailer: {
      sendMail: async ({ to, text }) =>
        showPasscode({ contact: to, code: text.match(/\d{6}/)[0] }),
    },
  };
}
