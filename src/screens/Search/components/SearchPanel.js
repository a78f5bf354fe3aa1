import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import SearchBar from '../../../components/lists/SearchBar.js';
import AppText from '../../../components/ui/AppText.js';
import { COLORS, GAP, PAGE_PADDING, RADII } from '../../../constants/theme.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useOlderMatches } from '../hooks/useOlderMatches.js';
import { useSearchGroups } from '../hooks/useSearchGroups.js';
import SearchResult from './SearchResult.js';
import SearchStatus from './SearchStatus.js';

const KEY_STEPS = { ArrowUp: -1, ArrowDown: 1 };
// React Native has no such role.
const LIST_ROLE = Platform.select({ web: 'listbox' });

/** The search field above its results. `onLeave` is called before a result opens. */
export default function SearchPanel({ text, onChangeText, onLeave }) {
  const { t } = useTranslation();
  const listId = useId();
  const isWide = useIsWide();
  // A key keeps the selection on its record when older matches arrive.
  const [activeKey, setActiveKey] = useState(null);
  const search = text.trim();
  const groups = useSearchGroups(search);
  const history = useOlderMatches(search);
  const results = groups.flatMap(group => group.results);
  const activeResult =
    results.find(({ key }) => key === activeKey) ??
    (isWide ? results[0] : undefined);
  const getElementId = ({ key }) => `${listId}${key}`;

  function openResult(result) {
    onLeave?.();
    result.onOpen();
  }

  function handleKeyPress(event) {
    const { key, isComposing } = event.nativeEvent;
    if (key in KEY_STEPS && !isComposing && results.length > 0) {
      event.preventDefault();
      const index = results.indexOf(activeResult) + KEY_STEPS[key];
      setActiveKey(results.at(Math.max(-1, index) % results.length).key);
    }
  }

  return (
    <View style={styles.panel}>
      <SearchBar
        autoFocus
        role="combobox"
        aria-autocomplete="list"
        aria-expanded={results.length > 0}
        aria-controls={results.length > 0 ? listId : undefined}
        aria-activedescendant={activeResult && getElementId(activeResult)}
        placeholder={t('search.placeholder')}
        value={text}
        onChange={value => {
          setActiveKey(null);
          onChangeText(value);
        }}
        onKeyPress={handleKeyPress}
        submitBehavior={isWide ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => activeResult && openResult(activeResult)}
      />
      {results.length > 0 && (
        <ScrollView
          id={listId}
          role={LIST_ROLE}
          aria-label={t('search.results')}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          contentContainerStyle={!isWide && styles.cardContent}
        >
          {groups.map(group => (
            <View key={group.title} role="group" aria-label={group.title}>
              <AppText aria-hidden variant="overline" style={styles.title}>
                {group.title}
              </AppText>
              {group.results.map(result => (
                <SearchResult
                  key={result.key}
                  id={getElementId(result)}
                  result={result}
                  isActive={result === activeResult}
                  onPress={() => openResult(result)}
                />
              ))}
            </View>
          ))}
        </ScrollView>
      )}
      <SearchStatus
        search={search}
        hasResults={results.length > 0}
        history={history}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, gap: GAP, padding: PAGE_PADDING },
  list: { borderRadius: RADII.card, backgroundColor: COLORS.surface },
  cardContent: { padding: 6 },
  title: { padding: 8, paddingBottom: 4 },
});
