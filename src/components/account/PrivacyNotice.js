import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import { useProject } from '../../store/context.js';

const TOPIC_ICONS = {
  contact: 'person',
  work: 'camera',
  location: 'location',
  steps: 'footsteps',
  storage: 'server',
  deletion: 'trash',
};

export default function PrivacyNotice() {
  const { t } = useTranslation();
  const project = useProject();
  return Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
    // The notice has no controls, so its cards take the focus that scrolls it by keyboard.
    <Card
      key={topic}
      tabIndex={0}
      icon={icon}
      title={t(`privacy.titles.${topic}`)}
    >
      <AppText style={styles.text}>{t(`privacy.texts.${topic}`)}</AppText>
      {topic === 'location' && project && (
        <AppText variant="detail">
          {t('privacy.retention', {
            name: project.name,
            count: project.trackRetentionDays,
          })}
        </AppText>
      )}
    </Card>
  ));
}

const styles = StyleSheet.create({ text: { lineHeight: 22 } });
