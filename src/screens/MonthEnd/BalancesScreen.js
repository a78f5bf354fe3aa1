import {
  getCalendarPeriod,
  PERIOD_PRESETS,
} from '@estatecrew/domain/reports/periods.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Field, { getInputStyle } from '../../components/forms/Field.js';
import FieldRow from '../../components/forms/FieldRow.js';
import Screen from '../../components/layout/Screen.js';
import { useToday } from '../../hooks/useToday.js';
import { usePlatform } from '../../store/context.js';
import BalancesReport from './components/BalancesReport.js';

export default function BalancesScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const { DateInput } = usePlatform();
  const month = getCalendarPeriod(useToday(), PERIOD_PRESETS.thisMonth);
  const dates = { from: params.from ?? month.from, to: params.to ?? month.to };
  return (
    <Screen
      title={t('screens.Balances')}
      subtitle={t('balances.hint')}
      width="table"
      scrolls={false}
    >
      <BalancesReport {...dates}>
        <View style={styles.dates}>
          <FieldRow>
            {Object.entries(dates).map(([name, date]) => (
              <Field key={name} label={t(`fees.fields.${name}`)}>
                <DateInput
                  label={t(`fees.fields.${name}`)}
                  value={date}
                  onChange={value =>
                    value && navigation.setParams({ [name]: value })
                  }
                  style={getInputStyle()}
                />
              </Field>
            ))}
          </FieldRow>
        </View>
      </BalancesReport>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dates: { maxWidth: 420 },
});
