import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import IconButton from '../../../components/ui/IconButton.js';

/** Moves `offset`, the index of a page's first row, through `rowCount` rows. */
export default function Pager({ offset, pageSize, rowCount, onChange }) {
  const { t } = useTranslation();
  const lastOffset = Math.floor((rowCount - 1) / pageSize) * pageSize;
  const renderButton = (name, icon, target) => (
    <IconButton
      isRepeatable
      icon={icon}
      label={t(`imports.pages.${name}`)}
      disabled={target === offset}
      onPress={() => onChange(target)}
    />
  );
  return (
    <Row gap={4}>
      {renderButton('first', 'play-skip-back', 0)}
      {renderButton('previous', 'chevron-back', Math.max(0, offset - pageSize))}
      <AppText variant="detail" style={styles.range}>
        {t('imports.pages.range', {
          first: offset + 1,
          last: Math.min(rowCount, offset + pageSize),
          rowCount,
        })}
      </AppText>
      {renderButton(
        'next',
        'chevron-forward',
        Math.min(lastOffset, offset + pageSize),
      )}
      {renderButton('last', 'play-skip-forward', lastOffset)}
    </Row>
  );
}

const styles = StyleSheet.create({
  range: { flex: 1, textAlign: 'center' },
});
