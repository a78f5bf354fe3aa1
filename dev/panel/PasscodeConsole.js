import { useEffect, useState } from 'react';
import AppText from '../../src/components/ui/AppText.js';
import { useAppStore } from '../../src/store/context.js';

const POLL_INTERVAL_MS = 1500;

/** The latest `maxCount` passcodes that the dev server would have sent. */
export default function PasscodeConsole({ maxCount }) {
  const getApi = useAppStore(state => state.getApi);
  const [entries, setEntries] = useState([]);
  useEffect(() => {
    const loadEntries = () =>
      getApi()
        .get('/dev/passcodes')
        .then(
          ({ data }) => setEntries(data),
          () => setEntries([]),
        );
    loadEntries();
    const timer = setInterval(loadEntries, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getApi]);
  return entries.length === 0 ? (
    <AppText variant="caption">
      Passcodes appear here in place of mail and text messages.
    </AppText>
  ) : (
    entries.slice(0, maxCount).map(({ contact, code }) => (
      <AppText key={contact + code} variant="label" selectable>
        Passcode for {contact}: {code}
      </AppText>
    ))
  );
}
