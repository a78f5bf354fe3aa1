import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import IconButton from '../../../components/ui/IconButton.js';
import ListRow from '../../../components/lists/ListRow.js';
import ProgressBar from '../../../components/ui/ProgressBar.js';
import Row from '../../../components/layout/Row.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { openScreen } from '../../../utils/navigate.js';
import { useAppStore, useProject } from '../../../store/context.js';
import { useSetupSteps } from '../hooks/useSetupSteps.js';

/** The set-up list, until every step is done or the manager hides it on this device. */
export default function SetupCard() {
  const { t } = useTranslation();
  const project = useProject();
  const steps = useSetupSteps();
  const { hiddenSetupIds = [] } = useAppStore(state => state.settings);
  const saveSettings = useAppStore(state => state.saveSettings);
  const hideList = useAction(() =>
    saveSettings({ hiddenSetupIds: [...hiddenSetupIds, project.id] }),
  );
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length || hiddenSetupIds.includes(project.id)) {
    return null;
  }
  return (
    <Card
      role="region"
      aria-label={t('desk.setup.title')}
      title={t('desk.setup.title')}
      icon="flag"
      accessory={
        <IconButton
          icon="close"
          label={t('desk.setup.hide')}
          onPress={hideList}
          style={styles.hideButton}
        />
      }
    >
      <AppText variant="detail">
        {t('desk.setup.progress', { doneCount, total: steps.length })}
      </AppText>
      <ProgressBar fraction={doneCount / steps.length} />
      {steps.map(({ name, icon, tone, screen, importEntity, isDone }) => {
        const offersImport = importEntity && !isDone;
        return (
          <Row key={name} wraps style={styles.row}>
            <View style={styles.step}>
              <ListRow
                icon={isDone ? 'checkmark' : icon}
                tone={isDone ? 'green' : tone}
                title={t(`desk.setup.steps.${name}`)}
                hint={isDone ? t('common.done') : t(`desk.setup.hints.${name}`)}
                accessory={offersImport ? false : undefined}
                onPress={isDone ? undefined : () => openScreen(screen)}
              />
            </View>
            {offersImport && (
              <Button
                variant="pill"
                label={t('desk.setup.import')}
                aria-label={t(`desk.setup.imports.${name}`)}
                onPress={() => openScreen('Import', { entity: importEntity })}
              />
            )}
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  step: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  hideButton: { margin: -10 },
});
