import { getEarliest, getLatest } from '@estatecrew/domain/core/time.js';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import Button from '../../components/ui/Button.js';
import ChoiceText from '../../components/ui/ChoiceText.js';
import Sheet from '../../components/sheets/Sheet.js';
import Touchable from '../../components/ui/Touchable.js';
import { COLORS } from '../../constants/theme.js';
import { formatDate } from '../../utils/dates.js';

const DATE_FORMAT = 'YYYY-MM-DD';

const toPickerDate = date =>
  date ? moment(date, DATE_FORMAT).toDate() : undefined;
const fromPickerDate = date => moment(date).format(DATE_FORMAT);

export default function DateInput({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  style,
}) {
  const { t } = useTranslation();
  const [sheetDate, setSheetDate] = useState(null);
  const limits = {
    minimumDate: toPickerDate(minimumDate),
    maximumDate: toPickerDate(maximumDate),
  };
  const text = value ? formatDate(value) : t('common.choose');

  function chooseDate(date) {
    setSheetDate(null);
    onChange(date && fromPickerDate(date));
  }

  function openPicker() {
    const preferredDate = value ?? fromPickerDate(new Date());
    // iOS clamps `value` to the limits without calling `onValueChange`.
    const initialDate = toPickerDate(
      getEarliest(
        getLatest(preferredDate, minimumDate ?? ''),
        maximumDate ?? '9999',
      ),
    );
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      setSheetDate(initialDate);
      return;
    }
    DateTimePickerAndroid.open({
      ...limits,
      mode: 'date',
      value: initialDate,
      neutralButton: { label: t('dateInput.clear') },
      onValueChange: (_event, date) => chooseDate(date),
      onNeutralButtonPress: () => chooseDate(null),
    });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={openPicker}
        style={style}
      >
        <ChoiceText
          text={text}
          isPlaceholder={!value}
          icon="calendar-outline"
        />
      </Touchable>
      {sheetDate && (
        <Sheet
          title={label}
          onClose={() => setSheetDate(null)}
          footer={
            <>
              <Button
                grow
                variant="secondary"
                label={t('dateInput.clear')}
                onPress={() => chooseDate(null)}
              />
              <Button
                grow
                label={t('common.done')}
                onPress={() => chooseDate(sheetDate)}
              />
            </>
          }
        >
          <DateTimePicker
            {...limits}
            mode="date"
            display="inline"
            accentColor={COLORS.action}
            value={sheetDate}
            onValueChange={(_event, date) => setSheetDate(date)}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
