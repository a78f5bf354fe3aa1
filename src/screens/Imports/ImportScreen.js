import { IMPORT_ENTITIES } from '@estatecrew/domain/imports/rules.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/layout/Screen.js';
import SegmentedTabs from '../../components/ui/SegmentedTabs.js';
import { GAP } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import ColumnsCard from './components/ColumnsCard.js';
import FileCard from './components/FileCard.js';
import ImportActions from './components/ImportActions.js';
import ImportIntroduction from './components/ImportIntroduction.js';
import ImportResult from './components/ImportResult.js';
import PreviewCard from './components/PreviewCard.js';
import { useImport } from './hooks/useImport.js';

export default function ImportScreen({ route, navigation }) {
  const { t } = useTranslation();
  const entity =
    IMPORT_ENTITIES.find(name => name === route.params?.entity) ??
    IMPORT_ENTITIES[0];
  const importState = useImport(entity);
  const { source, preview, result } = importState;
  const isSplit = useIsWide() && preview && !result;
  return (
    <Screen
      width={isSplit ? 'wide' : 'normal'}
      title={t('screens.Import')}
      subtitle={
        source ? t(`imports.entities.${entity}`) : t('imports.subtitle')
      }
      form={preview ? importState : undefined}
      footer={<ImportActions entity={entity} importState={importState} />}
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
      {source && !result && (
        <View style={[styles.panes, isSplit && styles.split]}>
          <View style={[styles.panes, isSplit && styles.pane]}>
            <FileCard importState={importState} />
            {preview && <ColumnsCard importState={importState} />}
          </View>
          {preview && (
            <View style={isSplit && styles.pane}>
              <PreviewCard key={preview.idempotencyKey} preview={preview} />
            </View>
          )}
        </View>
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

const styles = StyleSheet.create({
  panes: { gap: GAP },
  split: { flexDirection: 'row' },
  pane: { flex: 1 },
});
