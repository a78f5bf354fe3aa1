import { canManageFees } from '@estatecrew/domain/billing/rules.js';
import { formatMeasure } from '@estatecrew/domain/charges/descriptions.js';
import { editMeter } from '@estatecrew/domain/meters/meterCommands.js';
import { getUsualUse, READING_SORT } from '@estatecrew/domain/meters/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import FactList from '../../components/lists/FactList.js';
import HistoryCard from '../../components/lists/HistoryCard.js';
import { useFormats } from '../../hooks/useFormats.js';
import UnitLink from '../../components/records/units/UnitLink.js';
import ActionSheet from '../../components/sheets/ActionSheet.js';
import ExportSheet from '../../components/sheets/ExportSheet.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import Note from '../../components/ui/Note.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useDispatchEach } from '../../hooks/forms/useDispatchEach.js';
import { useMember, useRecordMap } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';
import CorrectReadingSheet from './components/CorrectReadingSheet.js';
import ReadingRow from './components/ReadingRow.js';
import RemoveMetersSheet from './components/RemoveMetersSheet.js';
import ReplaceMeterSheet from './components/ReplaceMeterSheet.js';
import { useDoubtfulReadings } from './hooks/useMeters.js';
import { getMeterTitle } from './utils/meterText.js';

function Meter({ meter }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const units = useRecordMap('units');
  const canManage = canManageFees(useMember());
  const dispatchEach = useDispatchEach();
  const [sheet, setSheet] = useState(null);
  const [reading, setReading] = useState(null);
  const closeSheet = () => setSheet(null);
  const restoreMeter = useAction(() =>
    dispatchEach(editMeter, [meter], { isArchived: false }),
  );
  const { id, serialNo, lastValue, measureUnit, archivedAt } = meter;
  const doubtfulReadings = useDoubtfulReadings();
  const usualUse = getUsualUse(meter.recentUses);
  return (
    <Screen
      title={getMeterTitle({ units }, meter)}
      subtitle={t('meters.named', { serialNo })}
      actions={[
        canManage && {
          icon: 'ellipsis-vertical',
          label: t('common.moreActions'),
          onPress: () => setSheet('menu'),
        },
      ]}
      footer={
        !archivedAt && (
          <>
            <Button
              grow
              variant="secondary"
              label={t('commands.replaceMeter')}
              onPress={() => setSheet('replace')}
            />
            <Button
              grow
              label={t('commands.recordReading')}
              onPress={() => openScreen('ReadMeters', { meterId: id })}
            />
          </>
        )
      }
    >
      {archivedAt && <Note text={t('meters.removeMessage')} />}
      <Card>
        <View>
          <AppText variant="overline">{t('meters.fields.lastValue')}</AppText>
          <AppText variant="figure">
            {formatMeasure(formats, lastValue, measureUnit)}
          </AppText>
        </View>
        <FactList
          facts={[
            [
              t('meters.fields.usualUse'),
              usualUse && formatMeasure(formats, usualUse, measureUnit),
            ],
          ]}
        />
        <UnitLink unitId={meter.unitId} />
      </Card>
      <HistoryCard
        entity="meterReadings"
        filter={{ meterId: id }}
        sort={READING_SORT}
        title={t('sheets.meterReadings')}
        icon="speedometer"
        emptyText={t('meters.noReadings')}
        renderRow={row => (
          <ReadingRow
            key={row.id}
            reading={row}
            measureUnit={measureUnit}
            isDoubtful={doubtfulReadings.some(each => each.id === row.id)}
            onCorrect={setReading}
          />
        )}
      />
      {reading && (
        <CorrectReadingSheet
          reading={reading}
          onClose={() => setReading(null)}
        />
      )}
      {sheet === 'replace' && (
        <ReplaceMeterSheet meter={meter} onClose={closeSheet} />
      )}
      {sheet === 'remove' && (
        <RemoveMetersSheet records={[meter]} onClose={closeSheet} />
      )}
      {sheet === 'export' && (
        <ExportSheet
          entity="meterReadings"
          parameters={{ meterId: id }}
          subtitle={getMeterTitle({ units }, meter)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'menu' && (
        <ActionSheet
          onClose={closeSheet}
          actions={[
            {
              icon: 'create',
              title: t('commands.editMeter'),
              onPress: () => openScreen('MeterForm', { id }),
            },
            {
              icon: 'download',
              tone: 'green',
              title: t('desk.export'),
              onPress: () => setSheet('export'),
            },
            {
              icon: 'archive',
              tone: 'red',
              title: archivedAt ? t('meters.restore') : t('meters.remove'),
              onPress: archivedAt ? restoreMeter : () => setSheet('remove'),
            },
          ]}
        />
      )}
    </Screen>
  );
}

export default function MeterScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="meters" id={params.id} title={t('screens.Meter')}>
      {meter => <Meter meter={meter} />}
    </RecordLoader>
  );
}
