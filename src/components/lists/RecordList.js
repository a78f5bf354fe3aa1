import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { startTransition, Suspense, use, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, GAP, PAGE_PADDING } from '../../constants/theme.js';
import { useWorkspace } from '../../store/context.js';
import HistoryFooter from './HistoryFooter.js';
import LoadState from '../layout/LoadState.js';

// FlashList's default on a phone. A browser's would render twice as many hidden cards.
const DRAW_DISTANCE = 250;
const NO_POSITION_MAINTENANCE = { disabled: true };
const getId = ({ id }) => id;
const Separator = () => <View style={styles.separator} />;

// A browser draws frames on React's thread. A transition renders the next card in slices between them.
const TransitionScrollView = ({ onScroll, ...props }) => (
  <ScrollView
    {...props}
    scrollEventThrottle={32}
    onScroll={event => startTransition(() => onScroll(event))}
  />
);
const SCROLL_COMPONENT = Platform.select({ web: TransitionScrollView });

// Unlike a hidden Activity, a suspended tree keeps its effects, whose cleanup disposes of FlashList.
const PENDING_PROMISE = new Promise(() => {});
const Suspend = () => use(PENDING_PROMISE);

/**
 * A virtualized list with pull to refresh. `history` comes from useHistoryPages. Rows
 * are recycled.
 */
export default function RecordList({ header, empty, history, ...props }) {
  const workspace = useWorkspace();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // A browser gives the rows of a covered screen no height, so FlashList would render all of them.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  const isLoadingFirstRows = history?.isLoading && props.data.length === 0;

  async function refreshRecords() {
    setIsRefreshing(true);
    await workspace.synchronize();
    setIsRefreshing(false);
  }

  return (
    <Suspense>
      {isCovered && <Suspend />}
      <FlashList
        keyExtractor={getId}
        renderScrollComponent={SCROLL_COMPONENT}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          header && <View style={styles.header}>{header}</View>
        }
        ListEmptyComponent={isLoadingFirstRows ? <LoadState /> : empty}
        ListFooterComponent={
          history &&
          !isLoadingFirstRows && (
            <HistoryFooter history={history} style={styles.footer} />
          )
        }
        onEndReached={history?.hasMore ? history.loadMore : undefined}
        refreshing={isRefreshing}
        onRefresh={refreshRecords}
        {...props}
      />
    </Suspense>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: PAGE_PADDING,
    paddingTop: GAP,
    paddingBottom: 92,
    // On an opaque background, a browser draws all cards into one layer.
    backgroundColor: COLORS.page,
  },
  header: { gap: GAP, marginBottom: GAP },
  separator: { height: GAP },
  footer: { marginTop: GAP },
});
