import { LINE_STATUSES } from '@estatecrew/domain/bank/entities.js';
import { FINANCE_ROLES } from '@estatecrew/domain/billing/rules.js';
import { sumCents } from '@estatecrew/domain/money/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FormError from '../../../components/forms/FormError.js';
import SelectField from '../../../components/forms/SelectField.js';
import ConnectionNote from '../../../components/layout/ConnectionNote.js';
import Row from '../../../components/layout/Row.js';
import Button from '../../../components/ui/Button.js';
import ChipGroup from '../../../components/ui/ChipGroup.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useExport } from '../../../hooks/lists/useExport.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useProject } from '../../../store/context.js';
import { formatDateRange } from '../../../utils/dates.js';
import { formatAmount } from '../../../utils/money.js';
import { joinParts } from '../../../utils/text.js';
import { useBankActions } from '../hooks/useBankActions.js';
import { RECENT_FILES } from '../hooks/useBankLines.js';
import ImportButton from './ImportButton.js';

function StatementField({ list: { statements, statement, selectStatement } }) {
  const { t } = useTranslation();
  const project = useProject();
  return (
    <SelectField
      form={{
        getValue: () => statement?.id ?? RECENT_FILES,
        getError: () => undefined,
        setValue: (_name, id) => selectStatement(id),
      }}
      label={t('bank.file')}
      options={[
        {
          value: RECENT_FILES,
          label: t('bank.recentFiles'),
          hint: t('bank.recentFilesHint'),
        },
        ...statements.map(({ id, fileName, fromDate, toDate, totalCents }) => ({
          value: id,
          label: joinParts(formatDateRange(fromDate, toDate), fileName),
          hint: formatAmount(totalCents, project),
        })),
      ]}
    />
  );
}

/** The file, its four groups, and the button that posts its matched lines. `list` comes from useBankLines. */
export default function LineControls({ list, status, onStatusChange }) {
  const { t } = useTranslation();
  const project = useProject();
  const isWide = useIsWide();
  const { postMatchedLines } = useBankActions();
  const listLines = value =>
    list.lines.filter(line => !value || line.status === value);
  const describeLines = lines => ({
    count: lines.length,
    amount: formatAmount(sumCents(lines), project),
  });
  const matchedLines = listLines('matched');
  const form = useForm({ onSubmit: () => postMatchedLines(matchedLines) });
  const { exportAction, exportSheet } = useExport({
    entity: 'bankLines',
    roles: FINANCE_ROLES,
    parameters: { statementId: list.statement?.id, status },
  });
  const postButton = matchedLines.length > 0 && (
    <Button
      icon="checkmark"
      label={t('bank.postMatched', describeLines(matchedLines))}
      isBusy={form.isSubmitting}
      onPress={form.submit}
    />
  );
  return (
    <>
      <ConnectionNote />
      <Row wraps style={styles.actions}>
        <View style={styles.file}>
          <StatementField list={list} />
        </View>
        <ImportButton variant="secondary" grow={!isWide} />
        {list.statement && <Button variant="secondary" {...exportAction} />}
        {isWide && postButton}
      </Row>
      <ChipGroup
        label={t('bank.columns.status')}
        options={[undefined, ...LINE_STATUSES].map(value => ({
          value,
          label: t('bank.group', {
            name: value ? t(`bank.statuses.${value}`) : t('common.all'),
            ...describeLines(listLines(value)),
          }),
        }))}
        value={status}
        onChange={onStatusChange}
      />
      {!isWide && postButton}
      {postButton && <FormError form={form} />}
      {exportSheet}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-end', flexShrink: 0 },
  file: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
