import { IMPORT_ENTITIES } from '@estatecrew/domain/imports/rules.js';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen.js';
import SegmentedTabs from '../../components/SegmentedTabs.js';
import ColumnsCard from './ColumnsCard.js';
import FileCard from './FileCard.js';
import ImportActions from './ImportActions.js';
import ImportIntroduction from './ImportIntroduction.js';
import ImportResult from './ImportResult.js';
import PreviewCard from './PreviewCard.js';
import { useImport } from './useImport.js';

export default function ImportScreen({ route, navigation }) {
  const { t } = useTranslation();
  const entity =
    IMPORT_ENTITIES.find(name => name === route.params?.entity) ??
    IMPORT_ENTITIES[0];
  const flow = useImport(entity);
  const { source, preview, result } = flow;
  return (
    <Screen
      title={t('screens.Import')}
      subtitle={
        source ? t(`imports.entities.${entity}`) : t('imports.subtitle')
      }
      form={preview ? flow : undefined}
      footer={<ImportActions entity={entity} flow={flow} />}
    >
      {!source && (
        <>
          <SegmentedTabs
            options={IMPORT_ENTITIES.map(value => ({
              value,
              label: t(`imports.entities.${value}`),
            }))}
            value={entity}
            onChange={value => navigation.setParams({ entity: value })}
          />
          <ImportIntroduction entity={entity} />
        </>
      )}
      {source && !result && <FileCard flow={flow} />}
      {preview && !result && (
        <>
          <ColumnsCard flow={flow} />
          <PreviewCard key={preview.idempotencyKey} preview={preview} />
        </>
      )}
      {result && (
        <ImportResult
          fileName={source.name}
          preview={preview}
          result={result}
        />
      )}
    </Screen>
  );
}
