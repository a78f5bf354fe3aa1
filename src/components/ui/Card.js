import { StyleSheet, View } from 'react-native';
import {
  COLORS,
  GAP,
  PAGE_PADDING,
  RADII,
  SHADOWS,
} from '../../constants/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from '../layout/Row.js';
import Touchable from './Touchable.js';

/** With `onPress` its content is one button. `actions` is a row of buttons below the content. */
export default function Card({
  title,
  icon,
  accessory,
  onPress,
  actions,
  style,
  children,
  ...props
}) {
  return (
    <View {...props} style={[styles.card, style]}>
      {title && (
        <Row wraps={Boolean(accessory)}>
          {icon && <Icon name={icon} color={COLORS.brandLight} />}
          <AppText variant="section" headingLevel={2} style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {onPress ? (
        <Touchable
          onPress={onPress}
          style={[styles.content, actions && styles.contentAboveActions]}
        >
          {children}
        </Touchable>
      ) : (
        children
      )}
      {actions && (
        <Row wraps style={styles.actions}>
          {actions}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: GAP,
    padding: PAGE_PADDING,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  title: { flexGrow: 1, flexBasis: 100 },
  content: {
    flexGrow: 1,
    gap: 8,
    margin: -PAGE_PADDING,
    padding: PAGE_PADDING,
    borderRadius: RADII.card,
  },
  contentAboveActions: { marginBottom: 0, paddingBottom: 0 },
  actions: { paddingTop: GAP, borderTopWidth: 1, borderTopColor: COLORS.fill },
});
