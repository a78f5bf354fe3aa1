import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import ListRow from '../../../components/lists/ListRow.js';
import { useNow } from '../../../hooks/useNow.js';
import { openScreen } from '../../../utils/navigate.js';
import { useSupervisionSections } from '../hooks/useSupervisionSections.js';

/** Counts what the board holds besides orders, which have their own counter on Home. */
export default function SupervisionCard() {
  const { t } = useTranslation();
  const rows = useSupervisionSections(useNow())
    .filter(
      ({ items, isInformational }) => items.length > 0 && !isInformational,
    )
    .map(({ name, titleKey, items }) => (
      <ListRow
        key={name}
        icon="eye-outline"
        tone="red"
        title={t(titleKey)}
        accessory={<AppText variant="heading">{items.length}</AppText>}
        onPress={() => openScreen('Supervision', { section: name })}
      />
    ));
  return rows.length > 0 && <Card>{rows}</Card>;
}
