import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Note from '../../../components/ui/Note.js';
import Sheet from '../../../components/sheets/Sheet.js';
import { RADII } from '../../../constants/theme.js';
import { usePlatform } from '../../../store/context.js';
import { describeError } from '../../../utils/errorText.js';

/** Calls `onScan(text)` until it succeeds, and shows why it was rejected. */
export default function ScanLabelSheet({ onScan, onClose }) {
  const { t } = useTranslation();
  const { QrScanner } = usePlatform();
  const [error, setError] = useState(null);
  const isScanPending = useRef(false);

  function handleScan(text) {
    if (!isScanPending.current) {
      isScanPending.current = true;
      onScan(text).catch(scanError => {
        isScanPending.current = false;
        setError(scanError);
      });
    }
  }

  return (
    <Sheet
      title={t('patrol.scanLabel')}
      subtitle={t('patrol.scanHint')}
      onClose={onClose}
    >
      <QrScanner
        onScan={handleScan}
        onError={setError}
        style={styles.scanner}
      />
      {error && <Note role="alert" tone="red" text={describeError(error)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scanner: { height: 280, borderRadius: RADII.card, overflow: 'hidden' },
});
