import AppText from '../../src/components/ui/AppText.js';
import { usePolledList } from './usePolledList.js';

/** The latest `maxCount` passcodes that the dev server would have sent. */
export default function PasscodeConsole({ maxCount }) {
  const entries = usePolledList('/dev/passcodes');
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
