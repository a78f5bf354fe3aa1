import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button.js';
import { openScreen } from '../../../utils/navigate.js';
import { formatSheetName } from '../utils/importText.js';
import ImportProgress from './ImportProgress.js';
import { hasUndecidedNames } from './NameChangesCard.js';

const RETRYABLE_CODES = [
  'offline',
  'unavailable',
  'internal_error',
  'preview_outdated',
];

/** The footer of each step of `importState`. */
export default function ImportActions({ target, importState }) {
  const { t } = useTranslation();
  const { source, preview, progress, error, result } = importState;
  const { created = 0, updated = 0, refused } = preview?.counts ?? {};
  const count = created + updated;

  if (progress) {
    return <ImportProgress {...progress} rowCount={count} />;
  }
  if (result) {
    return (
      <>
        <Button
          grow
          variant="secondary"
          label={t('imports.importMore')}
          onPress={importState.resetImport}
        />
        <Button
          grow
          label={t('imports.openList', {
            name: formatSheetName(target.entity),
          })}
          onPress={() => openScreen(target.listScreen, target.listParams)}
        />
      </>
    );
  }
  if (count > 0) {
    return (
      <Button
        grow
        icon="checkmark"
        label={
          refused > 0
            ? t('imports.confirmSkipping', { count, refused })
            : t('imports.confirm', { count })
        }
        disabled={hasUndecidedNames(importState)}
        onPress={importState.confirmImport}
      />
    );
  }
  return (
    <>
      {RETRYABLE_CODES.includes(error?.code) && (
        <Button
          grow
          variant="secondary"
          label={t('common.retry')}
          onPress={() => importState.changeOptions({})}
        />
      )}
      <Button
        grow
        icon="folder-open-outline"
        label={source ? t('imports.chooseOtherFile') : t('imports.chooseFile')}
        onPress={importState.pickFile}
      />
    </>
  );
}
