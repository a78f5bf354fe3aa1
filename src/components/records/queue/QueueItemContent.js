import { collectPhotoKeys } from '@estatecrew/domain/core/command.js';
import { StyleSheet, View } from 'react-native';
import AppText from '../../ui/AppText.js';
import PhotoGrid from '../../photos/PhotoGrid.js';
import { useQueueText } from './useQueueText.js';

/** What the user entered in `items`. Items that read the same are shown once. */
export default function QueueItemContent({ items }) {
  const { describeItem } = useQueueText();
  const contents = new Map(
    items.map(item => {
      const content = {
        ...describeItem(item),
        photoKeys: collectPhotoKeys(item.payload),
      };
      return [JSON.stringify(content), content];
    }),
  );
  return [...contents].map(
    ([key, { title, subtitle, lines = [], photoKeys }], index, all) => (
      <View key={key} style={styles.item}>
        <AppText variant={index === 0 ? 'title' : 'strong'}>{title}</AppText>
        {subtitle && subtitle !== all[index - 1]?.[1].subtitle ? (
          <AppText variant="detail">{subtitle}</AppText>
        ) : null}
        {lines.filter(Boolean).map((line, lineIndex) => (
          <AppText key={lineIndex} selectable>
            {line}
          </AppText>
        ))}
        <PhotoGrid photoKeys={photoKeys} />
      </View>
    ),
  );
}

const styles = StyleSheet.create({ item: { gap: 6 } });
