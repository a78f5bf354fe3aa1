import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button.js';
import { openScreen } from '../../../utils/navigate.js';

export default function ImportButton(props) {
  const { t } = useTranslation();
  return (
    <Button
      icon="cloud-upload-outline"
      label={t('bank.importFile')}
      onPress={() => openScreen('Import', { entity: 'bankLines' })}
      {...props}
    />
  );
}
