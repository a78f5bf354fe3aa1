import { useTranslation } from 'react-i18next';
import Screen from '../../components/layout/Screen.js';
import PrivacyNotice from '../../components/account/PrivacyNotice.js';

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('screens.Privacy')} subtitle={t('privacy.summary')}>
      <PrivacyNotice />
    </Screen>
  );
}
