import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ListRow from '../../../../components/lists/ListRow.js';
import { formatPlace } from '../../../../components/records/checks/checkText.js';
import Button from '../../../../components/ui/Button.js';
import Card from '../../../../components/ui/Card.js';

const ROW_COUNT = 2;

export default function NextDevicesCard({ tasks, onSelect, onReverse }) {
  const { t } = useTranslation();
  return (
    tasks.length > 0 && (
      <Card
        title={t('rounds.next')}
        accessory={
          <Button
            variant="link"
            icon="swap-vertical"
            label={t('rounds.reverse')}
            onPress={onReverse}
            style={styles.reverseButton}
          />
        }
      >
        {tasks.slice(0, ROW_COUNT).map((task, index) => (
          <ListRow
            key={index}
            icon="hardware-chip-outline"
            tone="grey"
            title={task.deviceCode}
            hint={formatPlace(task)}
            onPress={() => onSelect(task)}
          />
        ))}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  reverseButton: { marginVertical: -10, paddingHorizontal: 0 },
});
