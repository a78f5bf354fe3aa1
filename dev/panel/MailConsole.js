import { useState } from 'react';
import { Linking } from 'react-native';
import ListRow from '../../src/components/lists/ListRow.js';
import AppText from '../../src/components/ui/AppText.js';
import Button from '../../src/components/ui/Button.js';
import { useAppStore } from '../../src/store/context.js';
import { usePolledList } from './usePolledList.js';

const INITIAL_ROW_COUNT = 3;

/** The residents' mail that the dev server would have sent, and the demo's poster. Each opens in the browser. */
export default function MailConsole() {
  const getApi = useAppStore(state => state.getApi);
  const messages = usePolledList('/dev/mail');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const openPath = path => Linking.openURL(getApi().serverUrl + path);
  return (
    <>
      <Button
        variant="pill"
        icon="qr-code-outline"
        label="Open a poster's page"
        onPress={() => openPath('/dev/poster')}
      />
      {messages.length === 0 && (
        <AppText variant="caption">Mail to residents appears here.</AppText>
      )}
      {messages.slice(0, rowCount).map(({ id, to, subject }) => (
        <ListRow
          key={id}
          title={subject}
          hint={to}
          onPress={() => openPath(`/dev/mail/${id}`)}
        />
      ))}
      {messages.length > rowCount && (
        <Button
          variant="link"
          label={`All ${messages.length} messages`}
          onPress={() => setRowCount(Infinity)}
        />
      )}
    </>
  );
}
