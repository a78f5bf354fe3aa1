import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button.js';
import { openScreen } from '../../../utils/navigate.js';

export default function ReviewAllButton() {
  const { t } = useTranslation();
  return (
    <Button
      variant="pill"
      label={t('restores.reviewAll')}
      onPress={() => openScreen('RecoveredReceipts')}
    />
  );
}
