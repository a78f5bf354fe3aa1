import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen.js';
import BankStep from './components/BankStep.js';

export default function BankScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('screens.Bank')} width="table" scrolls={false}>
      <BankStep />
    </Screen>
  );
}
