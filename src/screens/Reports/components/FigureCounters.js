import CounterCard from '../../../components/ui/CounterCard.js';
import Row from '../../../components/layout/Row.js';
import { GAP, PAGE_PADDING, TEXT_STYLES } from '../../../constants/theme.js';
import { useProject } from '../../../store/context.js';
import { openFigure } from '../utils/openFigure.js';
import { formatFigure, getFigureLabel } from '../utils/reportText.js';
import { estimateTextWidth } from '../utils/textWidth.js';

const MIN_CONTENT_WIDTH = 104;

/** The most columns that divide `texts` evenly, with the largest text that fits each on one line. */
function chooseLayout(texts, width) {
  const layouts = [4, 3, 2, 1]
    .filter(columnCount => texts.length % columnCount === 0)
    .flatMap(columnCount =>
      ['figure', 'header', 'heading', 'strong'].map(variant => ({
        columnCount,
        variant,
      })),
    );
  return (
    layouts.find(
      ({ columnCount, variant }) =>
        (width + GAP) / columnCount - GAP - 2 * PAGE_PADDING >=
        Math.max(
          MIN_CONTENT_WIDTH,
          estimateTextWidth(texts, TEXT_STYLES[variant]),
        ),
    ) ?? layouts[layouts.length - 1]
  );
}

export default function FigureCounters({ counters, reports, width }) {
  const project = useProject();
  const texts = counters.map(counter =>
    formatFigure(counter, reports[counter.report].total, project),
  );
  const { columnCount, variant } = chooseLayout(texts, width);
  const cards = counters.map((counter, index) => (
    <CounterCard
      key={counter.figure}
      label={getFigureLabel(counter)}
      value={texts[index]}
      valueVariant={variant}
      icon={counter.icon}
      tone={counter.tone}
      onPress={() => openFigure(counter, reports[counter.report])}
    />
  ));
  return Array.from({ length: cards.length / columnCount }, (_row, index) => (
    <Row key={index} gap={GAP}>
      {cards.slice(index * columnCount, (index + 1) * columnCount)}
    </Row>
  ));
}
