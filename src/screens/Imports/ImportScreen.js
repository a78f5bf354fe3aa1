import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../components/layout/Screen.js';
import SegmentedTabs from '../../components/ui/SegmentedTabs.js';
import { GAP } from '../../constants/theme.js';
import { useContributions } from '../../hooks/useContributions.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import ColumnsCard from './components/ColumnsCard.js';
import FileCard from './components/FileCard.js';
import ImportActions from './components/ImportActions.js';
import ImportIntroduction from './components/ImportIntroduction.js';
import ImportResult from './components/ImportResult.js';
import NameChangesCard from './components/NameChangesCard.js';
import PreviewCard from './components/PreviewCard.js';
import UnknownValuesCard from './components/UnknownValuesCard.js';
import { useImport } from './hooks/useImport.js';

export default function ImportScreen({ route, navigation }) {
  const { t } = useTranslation();
  const targets = useContributions('imports');
  const target =
    targets.find(({ entity }) => entity === route.params?.entity) ?? targets[0];
  const importState = useImport(target.entity);
  const { source, preview, result } = importState;
  const isSplit = useIsWide() && preview && !result;
  return (
    <Screen
      width={isSplit ? 'wide' : 'normal'}
      title={t('screens.Import')}
      subtitle={source ? t(`sheets.${target.entity}`) : t('imports.subtitle')}
      form={preview ? importState : undefined}
      footer={<ImportActions target={target} importState={importState} />}
    >
      {!source && (
        <>
          <SegmentedTabs
            options={targets.map(({ entity }) => ({
              value: entity,
              label: t(`sheets.${entity}`),
            }))}
            value={target.entity}
            onChange={value => navigation.setParams({ entity: value })}
          />
          <ImportIntroduction target={target} />
        </>
      )}
      {source && !result && (
        <View style={[styles.panes, isSplit && styles.split]}>
          <View style={[styles.panes, isSplit && styles.pane]}>
            <FileCard importState={importState} />
            <NameChangesCard importState={importState} />
            {preview?.layout.fields.map(column => (
              <UnknownValuesCard
                key={column.field}
                column={column}
                importState={importState}
              />
            ))}
            {preview && <ColumnsCard importState={importState} />}
          </View>
          {preview && (
            <View style={isSplit && styles.pane}>
              <PreviewCard
                key={preview.idempotencyKey}
                importState={importState}
              />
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
