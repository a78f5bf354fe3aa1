import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Row from '../../../components/layout/Row.js';
import ListRow from '../../../components/lists/ListRow.js';
import { findUnitLabel } from '../../../components/records/fees/feeText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import { useRecordMap } from '../../../store/context.js';
import { openRecord } from '../../../utils/navigate.js';
import { joinParts } from '../../../utils/text.js';

const PAGE_SIZE = 30;
// These need no attention, so their units are listed on request.
const COLLAPSED_CAUSES = ['billed', 'byHand'];

function SkippedGroup({ name, cause, unitIds }) {
  const { t } = useTranslation();
  const units = useRecordMap('units');
  const [shownCount, setShownCount] = useState(
    COLLAPSED_CAUSES.includes(cause) ? 0 : PAGE_SIZE / 3,
  );
  return (
    <View
      role="group"
      aria-label={joinParts(name, t(`monthEnd.causes.${cause}`))}
    >
      <ListRow
        title={joinParts(
          name,
          t('fees.units.count', { count: unitIds.length }),
        )}
        hint={t(`monthEnd.causes.${cause}`)}
        accessory={
          shownCount === 0 && (
            <Button
              variant="link"
              label={t('monthEnd.billing.showUnits')}
              onPress={() => setShownCount(PAGE_SIZE)}
            />
          )
        }
      />
      <Row wraps>
        {unitIds.slice(0, shownCount).map(id => (
          <Button
            key={id}
            variant="pill"
            label={findUnitLabel({ units }, id) ?? t('reports.notSynced')}
            onPress={() => openRecord('units', id)}
          />
        ))}
        {shownCount > 0 && shownCount < unitIds.length && (
          <Button
            variant="link"
            label={t('common.showMore')}
            onPress={() => setShownCount(2 * shownCount + PAGE_SIZE)}
          />
        )}
      </Row>
    </View>
  );
}

/** The units that a billing `preview` skips, by cause and charge. */
export default function SkippedCard({ preview: { skipped, charges } }) {
  const { t } = useTranslation();
  return (
    skipped.length > 0 && (
      <Card title={t('monthEnd.billing.skipped')} icon="remove-circle">
        {skipped.map(({ chargeId, cause, unitIds }) => (
          <SkippedGroup
            key={chargeId + cause}
            name={charges.find(line => line.chargeId === chargeId).name}
            cause={cause}
            unitIds={unitIds}
          />
        ))}
      </Card>
    )
  );
}
