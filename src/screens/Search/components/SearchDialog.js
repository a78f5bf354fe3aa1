import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Row from '../../../components/layout/Row.js';
import AppModal from '../../../components/sheets/AppModal.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import {
  COLORS,
  DESK_HEADER_HEIGHT,
  PAGE_PADDING,
  RADII,
} from '../../../constants/theme.js';
import { usePlatform } from '../../../store/context.js';
import {
  closeSearchDialog,
  useSearchDialogStore,
} from '../../../store/searchDialog.js';
import SearchPanel from './SearchPanel.js';

function OpenDialog() {
  const { t } = useTranslation();
  const { keyboardShortcuts } = usePlatform();
  const [text, setText] = useState('');
  return (
    <AppModal
      transparent
      aria-label={t('screens.Search')}
      onRequestClose={closeSearchDialog}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={closeSearchDialog}
        />
        <View style={styles.dialog}>
          <SearchPanel
            text={text}
            onChangeText={setText}
            onLeave={closeSearchDialog}
          />
          <Row isSpread style={styles.footer}>
            <AppText variant="caption">
              {keyboardShortcuts && t('search.keys')}
            </AppText>
            <Button
              variant="link"
              label={t('common.close')}
              onPress={closeSearchDialog}
            />
          </Row>
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

/** The search at a desk. */
export default function SearchDialog() {
  useEffect(() => closeSearchDialog, []);
  return useSearchDialogStore(state => state.isOpen) && <OpenDialog />;
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', backgroundColor: COLORS.backdrop },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    marginVertical: DESK_HEADER_HEIGHT,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  footer: {
    paddingHorizontal: PAGE_PADDING,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
});
