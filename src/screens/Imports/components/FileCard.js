import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.js';
import ChipGroup from '../../../components/ui/ChipGroup.js';
import Field from '../../../components/forms/Field.js';
import FormError from '../../../components/forms/FormError.js';
import IconButton from '../../../components/ui/IconButton.js';
import ListRow from '../../../components/lists/ListRow.js';
import { COLORS } from '../../../constants/theme.js';

export default function FileCard({ importState }) {
  const { t } = useTranslation();
  const layout = importState.preview?.layout;
  return (
    <Card>
      <ListRow
        icon="document-text"
        tone="green"
        title={importState.source.name}
        hint={
          layout &&
          t('imports.headerRow', { rowNumber: layout.headerRowNumber })
        }
        accessory={
          <IconButton
            icon="close"
            color={COLORS.title}
            label={t('imports.removeFile')}
            disabled={importState.progress?.isSaving}
            onPress={importState.resetImport}
          />
        }
      />
      {layout?.sheetNames.length > 1 && (
        <Field label={t('imports.sheet')}>
          <ChipGroup
            label={t('imports.sheet')}
            options={layout.sheetNames.map(name => ({
              value: name,
              label: name,
            }))}
            value={layout.sheetName}
            onChange={importState.selectSheet}
          />
        </Field>
      )}
      {!layout && <FormError form={importState} />}
    </Card>
  );
}
