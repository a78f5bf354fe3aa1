import { formatMeasure } from '@estatecrew/domain/charges/descriptions.js';
import { isAccepted, isCorrectable } from '@estatecrew/domain/meters/rules.js';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/lists/ListRow.js';
import PhotoGrid from '../../../components/photos/PhotoGrid.js';
import { useFormats } from '../../../hooks/useFormats.js';
import IconButton from '../../../components/ui/IconButton.js';
import Note from '../../../components/ui/Note.js';
import { useMemberName } from '../../../hooks/useMemberName.js';
import { joinParts } from '../../../utils/text.js';

/** One reading of a meter's history, which `onCorrect` opens while it can be corrected. */
export default function ReadingRow({
  reading,
  measureUnit,
  isDoubtful,
  onCorrect,
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const getMemberName = useMemberName();
  const { status, fault, nextSerialNo, photoKey } = reading;
  const value = formats.formatNumber(reading.value);
  return (
    <>
      <ListRow
        wraps
        title={joinParts(
          nextSerialNo
            ? t('meters.replacedAt', {
                value,
                serialNo: nextSerialNo,
                nextValue: formats.formatNumber(reading.nextValue),
              })
            : value,
          isAccepted(reading) &&
            !(nextSerialNo && reading.use === 0) &&
            `+${formatMeasure(formats, reading.use, measureUnit)}`,
        )}
        hint={joinParts(
          formats.formatDateTime(reading.at),
          getMemberName(reading.readerId),
          t(`meters.statuses.${status}`),
        )}
        accessory={
          isCorrectable(reading) && (
            <IconButton
              variant="outlined"
              icon="create-outline"
              label={`${t('commands.correctReading')} ${value}`}
              onPress={() => onCorrect(reading)}
            />
          )
        }
      />
      {status === 'review' && (
        <Note tone="red" text={t(`meters.faults.${fault}`)} />
      )}
      {status === 'unbilled' && isDoubtful && (
        <Note text={t('imports.notes.jump')} />
      )}
      {photoKey && <PhotoGrid photoKeys={[photoKey]} />}
    </>
  );
}
