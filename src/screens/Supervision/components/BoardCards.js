import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../../components/layout/Row.js';
import ListScreen from '../../../components/lists/ListScreen.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { GAP } from '../../../constants/theme.js';
import { joinParts } from '../../../utils/text.js';
import { useSupervisionActions } from '../hooks/useSupervisionActions.js';
import SupervisionRow from './SupervisionRow.js';

const CARD_LIST_PROPS = {
  getItemType: ({ section }) => section?.name ?? 'heading',
};

/** The board on a phone: each section's heading and cards. Other props go to ListScreen. */
export default function BoardCards({ sections, now, ...screenProps }) {
  const { t } = useTranslation();
  const actions = useSupervisionActions();

  function renderButton(scope, rows) {
    const button = actions.findButton(scope, rows);
    return button && <Button variant="pill" {...button} />;
  }

  function renderHeading(section) {
    return (
      <Row isSpread wraps>
        <AppText variant="section" headingLevel={2}>
          {joinParts(t(section.titleKey), section.rows.length)}
        </AppText>
        {renderButton('section', section.rows)}
      </Row>
    );
  }

  const renderRow = row =>
    row.section.Component ? (
      <row.section.Component item={row.item} />
    ) : (
      <Card style={styles.card}>
        <SupervisionRow row={row} now={now} actions={actions} />
        {renderButton('card', [row])}
      </Card>
    );

  return (
    <ListScreen
      {...screenProps}
      data={sections.flatMap(section => [
        { ...section, id: section.name },
        ...section.rows,
      ])}
      cardListProps={CARD_LIST_PROPS}
      renderItem={({ item }) =>
        item.rows ? renderHeading(item) : renderRow(item)
      }
    >
      {actions.sheet}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ card: { padding: GAP } });
