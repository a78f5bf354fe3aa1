import { createContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  COLORS,
  CONTENT_WIDTHS,
  MIN_TARGET_SIZE,
  PAGE_PADDING,
  RADII,
  SHADOWS,
} from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { findScreen } from '../../utils/screenRegistry.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';
import Row from './Row.js';

/** Inside a Pane, the function that closes it. */
export const PaneContext = createContext(null);

export function PaneHeader({ title, subtitle, actions, onBack }) {
  const { t } = useTranslation();
  return (
    <Row gap={4} style={styles.header}>
      <Row wraps gap={6} style={styles.fill}>
        <View style={styles.texts}>
          <AppText variant="title" headingLevel={2}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="detail">{subtitle}</AppText> : null}
        </View>
        {actions.map(({ icon, ...action }) => (
          <Button key={action.label} variant="pill" {...action} />
        ))}
      </Row>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={() => onBack()}
      />
    </Row>
  );
}

/** The screen `screenName` for the record `id`: a card beside a list, or the whole of a narrow window. */
export default function Pane({ screenName, id, onClose }) {
  const { t } = useTranslation();
  const { Component } = findScreen(screenName);
  const route = useMemo(
    () => ({ name: screenName, params: { id } }),
    [screenName, id],
  );
  return (
    <View
      role="region"
      aria-label={t(`screens.${screenName}`)}
      style={useIsWide() ? styles.pane : styles.fill}
    >
      <PaneContext value={onClose}>
        <Component key={id} route={route} />
      </PaneContext>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    width: '40%',
    minWidth: 340,
    maxWidth: CONTENT_WIDTHS.normal,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    boxShadow: SHADOWS.card,
  },
  header: {
    alignItems: 'flex-start',
    paddingLeft: PAGE_PADDING,
    paddingRight: 4,
    paddingVertical: 8,
    backgroundColor: COLORS.surface,
  },
  fill: { flex: 1 },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
  },
});
