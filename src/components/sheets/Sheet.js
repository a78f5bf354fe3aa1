import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, GAP, PAGE_PADDING, RADII } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import AppModal from './AppModal.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import FormError from '../forms/FormError.js';
import IconButton from '../ui/IconButton.js';
import Row from '../layout/Row.js';
import { blockSecondTap } from '../ui/TapShield.js';

function SheetFrame({ title, subtitle, onClose, footer, form, children }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <AppModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          isWide && styles.wideOverlay,
          { paddingTop: insets.top + GAP },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={event => {
            blockSecondTap(event);
            onClose();
          }}
        />
        <View
          style={[
            styles.sheet,
            isWide && styles.dialog,
            { paddingBottom: insets.bottom + PAGE_PADDING },
          ]}
        >
          <Row style={styles.header}>
            <View style={styles.titles}>
              <AppText variant="heading" headingLevel={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="detail" numberOfLines={2}>
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            <IconButton
              icon="close"
              color={COLORS.title}
              label={t('common.close')}
              onPress={() => onClose()}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && (
            <View style={styles.content}>
              {form && <FormError form={form} />}
              <Row wraps gap={GAP}>
                {footer}
              </Row>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

export function DiscardSheet({ onDiscard, onClose }) {
  const { t } = useTranslation();
  return (
    <SheetFrame
      title={t('unsavedInput.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            label={t('unsavedInput.keep')}
            onPress={() => onClose()}
          />
          <Button
            grow
            variant="danger"
            label={t('unsavedInput.discard')}
            onPress={() => {
              onClose();
              onDiscard();
            }}
          />
        </>
      }
    >
      <AppText>{t('unsavedInput.message')}</AppText>
    </SheetFrame>
  );
}

/**
 * A bottom sheet, or a dialog on a wide screen. It is open while it is mounted.
 * Dismissal needs a confirmation if `form.hasUnsavedInput` is set.
 * iOS presents a second sheet only if it is rendered inside the first.
 */
export default function Sheet({ onClose, children, ...props }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <SheetFrame
      {...props}
      onClose={
        props.form?.hasUnsavedInput ? () => setIsConfirming(true) : onClose
      }
    >
      {children}
      {isConfirming && (
        <DiscardSheet
          onDiscard={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: COLORS.backdrop,
  },
  wideOverlay: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxHeight: '94%',
    gap: 8,
    paddingTop: GAP,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  dialog: { maxWidth: 520, borderRadius: RADII.sheet },
  header: { paddingLeft: PAGE_PADDING, paddingRight: 6 },
  titles: { flex: 1, gap: 2 },
  content: { gap: GAP, paddingHorizontal: PAGE_PADDING, paddingVertical: 4 },
});
