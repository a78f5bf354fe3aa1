import { useTranslation } from 'react-i18next';
import OptionSheet from '../sheets/OptionSheet.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { LANGUAGES } from '../../utils/i18n.js';
import { useStoreApi } from '../../store/context.js';

export default function LanguageSheet({ onClose }) {
  const { t } = useTranslation();
  const { settings, saveSettings } = useStoreApi().getState();
  return (
    <OptionSheet
      title={t('profile.language')}
      options={[
        { value: null, label: t('profile.deviceLanguage') },
        ...LANGUAGES.map(value => ({ value, label: t(`languages.${value}`) })),
      ]}
      value={settings.language}
      onChange={useAction(language => saveSettings({ language }))}
      onClose={onClose}
    />
  );
}
