import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen.js';
import PeriodPicker from '../../components/periods/PeriodPicker.js';
import { formatPeriod } from '../../components/periods/periodText.js';
import { usePeriod } from '../../components/periods/usePeriod.js';
import AppText from '../../components/ui/AppText.js';
import BalancesReport from './components/BalancesReport.js';

export default function BalancesScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const period = usePeriod(params);
  return (
    <Screen
      title={t('screens.Balances')}
      subtitle={formatPeriod(period)}
      width="table"
      scrolls={false}
    >
      <BalancesReport {...period}>
        <PeriodPicker period={period} onChange={navigation.setParams} />
        <AppText variant="caption">{t('balances.hint')}</AppText>
      </BalancesReport>
    </Screen>
  );
}
