import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import AppText from '../../../components/ui/AppText.js';
import BrandMark from '../../../components/ui/BrandMark.js';
import Row from '../../../components/layout/Row.js';
import { COLORS, PAGE_PADDING } from '../../../constants/theme.js';

/** The white page of the steps before a project. `links` are rendered at its bottom. */
export default function AuthPage({ title, hint, links, children }) {
  const { t } = useTranslation();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar barStyle="dark-content" />
      <SafeAreaView style={styles.page}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.column}
        >
          <View style={styles.form}>
            <BrandMark />
            <View style={styles.texts}>
              <AppText variant="strong" color={COLORS.action}>
                {t('app.name')}
              </AppText>
              <AppText variant="display" headingLevel={1}>
                {title}
              </AppText>
              <AppText
                aria-live="polite"
                color={COLORS.caption}
                style={styles.hint}
              >
                {hint}
              </AppText>
            </View>
            {children}
          </View>
          <Row wraps gap={0} style={styles.links}>
            {links}
          </Row>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.surface },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: 24,
    paddingBottom: 8,
  },
  form: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: PAGE_PADDING,
    paddingVertical: 24,
  },
  texts: { gap: 6, marginVertical: 8 },
  hint: { minHeight: 46, fontSize: 16, lineHeight: 23 },
  links: { justifyContent: 'center' },
});
