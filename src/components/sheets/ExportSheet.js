import { entities } from '@estatecrew/domain/registry.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { COLORS } from '../../constants/theme.js';
import { useDownload } from '../../hooks/lists/useDownload.js';
import { useToday } from '../../hooks/useToday.js';
import { describeError } from '../../utils/errorText.js';
import ListRow from '../lists/ListRow.js';
import Note from '../ui/Note.js';
import Sheet from './Sheet.js';

const FORMATS = [
  { format: 'xlsx', icon: 'grid-outline', tone: 'green' },
  { format: 'csv', icon: 'document-text-outline', tone: 'blue' },
];

/** Saves the records of `entity` that match `parameters`, which are those of its list route, or else of the route `path`. */
export default function ExportSheet({
  entity,
  path = `/exports${entities[entity].path}`,
  parameters,
  subtitle,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const downloadFile = useDownload();
  const today = useToday();
  const [busyFormat, setBusyFormat] = useState(null);
  const [error, setError] = useState(null);
  const name = t(`exports.entities.${entity}`);

  async function exportRecords(format) {
    setBusyFormat(format);
    setError(null);
    try {
      await downloadFile(
        path,
        { ...parameters, format },
        `${name} ${today}.${format}`,
      );
      onClose();
    } catch (downloadError) {
      setError(downloadError);
      setBusyFormat(null);
    }
  }

  return (
    <Sheet
      title={t('exports.title', { name })}
      subtitle={subtitle ?? t('exports.subtitle')}
      onClose={onClose}
    >
      {children}
      {FORMATS.map(({ format, ...appearance }) => (
        <ListRow
          key={format}
          isFilled
          {...appearance}
          title={t(`exports.formats.${format}`)}
          hint={t(`exports.formatHints.${format}`)}
          disabled={busyFormat !== null}
          accessory={
            busyFormat === format ? (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={COLORS.action}
              />
            ) : null
          }
          onPress={() => exportRecords(format)}
        />
      ))}
      {error && (
        <Note
          role="alert"
          tone="red"
          text={
            error.code === 'too_large'
              ? t('exports.tooLarge')
              : describeError(error)
          }
        />
      )}
    </Sheet>
  );
}
