import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, GAP, MIN_TARGET_SIZE, RADII } from '../../constants/theme.js';
import { useAction } from '../../hooks/forms/useAction.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';
import Note from '../ui/Note.js';
import Row from '../layout/Row.js';

const DEFAULT_MAX_COUNT = 200;

/**
 * The row count or the selection's `actions`. An action is `{ label, icon, tone, maxCount,
 * isAllowed(record), requirement }`, with `run(records)` or `renderSheet({ records, onDone,
 * onClose })`. It receives the selected records that allow it; the others stay
 * selected, and `requirement` is shown as the reason. With `isHiddenIfInapplicable`
 * it is offered only while a selected record allows it.
 */
export default function SelectionBar({
  rowCount,
  total,
  selection,
  actions = [],
}) {
  const { t } = useTranslation();
  const { selectedRows, selectOnly } = selection;
  const [request, setRequest] = useState(null);
  const [outcome, setOutcome] = useState(null);

  function finishAction(finished) {
    selectOnly(finished.skipped);
    setOutcome(finished);
  }

  const startAction = useAction(async action => {
    const { isAllowed = () => true, maxCount = DEFAULT_MAX_COUNT } = action;
    const records = selectedRows.filter(isAllowed);
    const skipped = selectedRows.filter(record => !isAllowed(record));
    const text = t('desk.table.skipped', {
      count: skipped.length,
      total: selectedRows.length,
      requirement: action.requirement,
    });
    if (records.length > maxCount) {
      setOutcome({
        skipped: selectedRows,
        text: t('desk.table.tooMany', { max: maxCount }),
      });
    } else if (records.length > 0 && action.renderSheet) {
      setRequest({ action, records, skipped, text });
    } else {
      await (records.length > 0 && action.run(records));
      finishAction({ skipped, text });
    }
  });

  const hasSelection = selectedRows.length > 0;
  const offeredActions = actions.filter(
    action =>
      action &&
      (!action.isHiddenIfInapplicable || selectedRows.some(action.isAllowed)),
  );
  const isOutcomeCurrent =
    outcome?.skipped.length === selectedRows.length &&
    outcome.skipped.every(({ id }) => selection.selectedIds.has(id));
  return (
    <View
      style={rowCount > 0 && [styles.bar, hasSelection && styles.activeBar]}
    >
      {hasSelection && isOutcomeCurrent && (
        <Note role="alert" text={outcome.text} />
      )}
      {rowCount > 0 && (
        <Row wraps style={styles.row}>
          <AppText
            aria-live="polite"
            variant={hasSelection ? 'label' : 'detail'}
            style={styles.count}
          >
            {hasSelection
              ? t('desk.table.selected', {
                  selectedCount: selectedRows.length,
                  total: rowCount,
                })
              : t('desk.table.rows', { count: rowCount })}
          </AppText>
          {total ? <AppText variant="strong">{total}</AppText> : null}
          {hasSelection && (
            <>
              {offeredActions.map((action, index) => (
                <Button
                  key={index}
                  variant="pill"
                  label={action.label}
                  icon={action.icon}
                  tone={action.tone}
                  onPress={() => startAction(action)}
                  style={styles.action}
                />
              ))}
              <IconButton
                icon="close"
                label={t('desk.table.clearSelection')}
                onPress={() => selectOnly([])}
              />
            </>
          )}
        </Row>
      )}
      {request?.action.renderSheet({
        records: request.records,
        onDone: () => finishAction(request),
        onClose: () => setRequest(null),
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 6,
    paddingHorizontal: GAP,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  activeBar: { backgroundColor: COLORS.lightFill },
  row: { minHeight: MIN_TARGET_SIZE, alignContent: 'center' },
  count: { flexGrow: 1 },
  action: { backgroundColor: COLORS.surface },
});
