import { NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COLORS,
  CONTENT_WIDTHS,
  GAP,
  PAGE_PADDING,
} from '../../constants/theme.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { isTabScreen } from '../../utils/navigate.js';
import FormError from '../forms/FormError.js';
import IconButton from '../ui/IconButton.js';
import LeaveGuard from '../forms/LeaveGuard.js';
import { PaneContext } from './Pane.js';
import Row from './Row.js';
import ScreenHeader from './ScreenHeader.js';
import SyncBanner from './SyncBanner.js';

const HEADER_OVERLAP = 40;

/** Provided by UnsentWorkProvider. */
export const UnsentWorkContext = createContext(null);

/**
 * The frame of every screen: header, sync banner, safe areas and keyboard.
 *
 * - `actions`: header buttons, each `{ icon, label, onPress }`; `onBack: null` hides Back.
 * - `footer`: buttons in the bottom bar, with the error of `form` above them.
 * - `addAction`: `{ label, onPress }` of the floating button, which a wide screen has in its header.
 * - `scrolls: false` is for content that scrolls by itself, such as RecordList.
 */
export default function Screen({
  footer,
  form,
  actions = [],
  addAction,
  width = 'normal',
  scrolls = true,
  hasBanner = true,
  overlapsHeader,
  scrollRef,
  children,
  ...headerProps
}) {
  const route = useContext(NavigationRouteContext);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const hasFloatingButton = !isWide && addAction;
  useHardwareBack(headerProps.onBack);
  const paddingBottom = route && isTabScreen(route.name) ? 0 : insets.bottom;
  const columnStyle = columnStyles[width];
  const overlap = overlapsHeader && !isWide ? HEADER_OVERLAP : 0;
  const isBesideList = Boolean(useContext(PaneContext)) && isWide;
  const recordWork = useContext(UnsentWorkContext);
  // With `localId` the screen is the editor of a failed item.
  const unsentWork = route?.params?.localId ? null : recordWork;
  const sharesFooter = Boolean(unsentWork && footer && scrolls && !form);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <ScreenHeader
        {...headerProps}
        actions={[
          ...actions,
          isWide && addAction && { icon: 'add', ...addAction },
        ]}
        overlap={overlap}
        columnStyle={columnStyle}
      />
      <View style={[styles.body, overlap > 0 && styles.overlappingBody]}>
        <View style={columnStyle}>
          {route && hasBanner && !isBesideList && <SyncBanner />}
        </View>
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            // Without a field, the content may have no other Tab stop from which keys scroll it.
            tabIndex={form ? undefined : 0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              columnStyle,
              styles.content,
              hasFloatingButton && styles.contentAboveAddButton,
            ]}
          >
            {unsentWork?.renderCards(sharesFooter)}
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.body]}>{children}</View>
        )}
        {hasFloatingButton && (
          <IconButton
            variant="add"
            icon="add"
            {...addAction}
            style={styles.addButton}
          />
        )}
      </View>
      <View
        style={[
          footer && styles.footer,
          paddingBottom > 0 && { paddingBottom },
        ]}
      >
        {footer && (
          <View style={[columnStyle, styles.footerContent]}>
            {form && <FormError form={form} />}
            <Row
              wraps
              gap={GAP}
              style={isWide && !isBesideList && styles.deskButtons}
            >
              {sharesFooter ? unsentWork.renderFooter(footer) : footer}
            </Row>
          </View>
        )}
      </View>
      {route && form && <LeaveGuard form={form} />}
    </KeyboardAvoidingView>
  );
}

const columnStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(CONTENT_WIDTHS).map(([name, maxWidth]) => [
      name,
      { width: '100%', maxWidth, alignSelf: 'center' },
    ]),
  ),
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  body: { flex: 1 },
  overlappingBody: { marginTop: -HEADER_OVERLAP },
  content: { gap: GAP, padding: PAGE_PADDING, paddingTop: GAP },
  contentAboveAddButton: { paddingBottom: 92 },
  addButton: {
    position: 'absolute',
    right: PAGE_PADDING,
    bottom: PAGE_PADDING,
  },
  footer: {
    backgroundColor: COLORS.surface,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  deskButtons: { alignSelf: 'flex-end', minWidth: 240, maxWidth: '100%' },
  footerContent: {
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: GAP,
  },
});
