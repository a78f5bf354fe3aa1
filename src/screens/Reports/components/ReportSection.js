import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import EmptyState from '../../../components/lists/EmptyState.js';
import AppText from '../../../components/ui/AppText.js';
import { GAP } from '../../../constants/theme.js';
import FigureCounters from './FigureCounters.js';
import ReportPanel from './ReportPanel.js';
import { formatComparison } from '../utils/reportText.js';
import { getShownSection, isSectionEmpty } from '../utils/sections.js';

const MIN_COLUMN_WIDTH = 410;

/** A section's counters, then its charts at full width, then its tables in one or two columns. */
export default function ReportSection({ name, reports }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [pixelWidth, setPixelWidth] = useState(0);
  const { icon, counters, panels } = getShownSection(name, reports);
  if (isSectionEmpty(name, reports)) {
    return (
      <EmptyState
        icon={icon}
        title={t(`reports.empty.${name}`)}
        hint={t('reports.emptyHint')}
      />
    );
  }

  // Widths below are relative to the size of the text.
  const width = pixelWidth / fontScale;
  const tables = panels.filter(({ colors }) => !colors);
  const splitIndex = Math.round(tables.length / 2);
  const columns =
    width < 2 * MIN_COLUMN_WIDTH
      ? [tables]
      : [tables.slice(0, splitIndex), tables.slice(splitIndex)];
  const renderPanels = (columnPanels, panelWidth) =>
    columnPanels.map(panel => (
      <ReportPanel
        key={`${panel.report}.${panel.dimension}`}
        panel={panel}
        reports={reports}
        width={panelWidth}
      />
    ));

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        // A screen below the top one measures zero in a browser.
        layout.width > 0 && setPixelWidth(layout.width)
      }
      style={styles.stack}
    >
      {width > 0 && (
        <>
          <AppText variant="caption">
            {formatComparison(reports[counters[0].report])}
          </AppText>
          <FigureCounters counters={counters} reports={reports} width={width} />
          {renderPanels(
            panels.filter(({ colors }) => colors),
            width,
          )}
          <View style={styles.columns}>
            {columns.map((columnPanels, index) => (
              <View key={index} style={styles.column}>
                {renderPanels(columnPanels, width / columns.length)}
              </View>
            ))}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: GAP },
  columns: { flexDirection: 'row', gap: GAP },
  column: { flex: 1, gap: GAP },
});
