import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/ui/AppText.js';
import Row from '../../../components/layout/Row.js';
import Touchable from '../../../components/ui/Touchable.js';
import { COLORS } from '../../../constants/theme.js';

/** A numbered checkpoint with its `accessory`, and `children` below it. */
export default function CheckpointRow({
  checkpoint,
  index,
  isEmphasized,
  hint,
  accessory,
  onPress,
  children,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <View style={index > 0 && styles.divider}>
      <Container {...(onPress && { onPress })} style={styles.row}>
        <View style={styles.texts}>
          <AppText
            variant={isEmphasized ? 'strong' : 'body'}
          >{`${index + 1}. ${checkpoint.name}`}</AppText>
          {hint ? <AppText variant="caption">{hint}</AppText> : null}
        </View>
        <Row gap={4}>{accessory}</Row>
      </Container>
      {children ? <View style={styles.details}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: 1, borderTopColor: COLORS.fill },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 6,
  },
  texts: { flex: 1, gap: 2 },
  details: { paddingBottom: 10 },
});
