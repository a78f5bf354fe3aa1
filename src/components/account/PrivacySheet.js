import { useTranslation } from 'react-i18next';
import Sheet from '../sheets/Sheet.js';
import PrivacyNotice from './PrivacyNotice.js';

/** The notice outside a project, where there is no navigator. */
export default function PrivacySheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('screens.Privacy')} onClose={onClose}>
      <PrivacyNotice />
    </Sheet>
  );
}
