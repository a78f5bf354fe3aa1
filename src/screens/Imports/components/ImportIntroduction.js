import {
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from '@estatecrew/domain/imports/rules.js';
import { entities } from '@estatecrew/domain/registry.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import ListRow from '../../../components/lists/ListRow.js';
import ConnectionNote from '../../../components/layout/ConnectionNote.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useDownload } from '../../../hooks/lists/useDownload.js';

export default function ImportIntroduction({ target: { entity, icon } }) {
  const { t } = useTranslation();
  const downloadFile = useDownload();
  const name = t(`sheets.${entity}`);
  const downloadTemplate = useAction(() =>
    downloadFile(
      `/imports${entities[entity].path}/template`,
      { format: 'xlsx' },
      `${t('imports.templateFile', { name })}.xlsx`,
    ),
  );
  return (
    <>
      <ConnectionNote />
      <Card title={t('imports.ownList')} icon={icon}>
        <AppText>{t(`imports.descriptions.${entity}`)}</AppText>
        <InfoRow
          icon="checkmark-circle-outline"
          text={t(`imports.requiredColumns.${entity}`)}
        />
        <InfoRow
          icon="add-circle-outline"
          text={t(`imports.hints.${entity}`)}
        />
        <InfoRow
          icon="document-outline"
          text={t('imports.limits', {
            size: MAX_FILE_MEGABYTES,
            rowCount: MAX_ROW_COUNT,
          })}
        />
        <InfoRow icon="eye-outline" text={t('imports.previewFirst')} />
      </Card>
      <Card>
        <ListRow
          icon="download-outline"
          tone="green"
          title={t('imports.template')}
          hint={t('imports.templateHint')}
          onPress={downloadTemplate}
        />
      </Card>
    </>
  );
}
