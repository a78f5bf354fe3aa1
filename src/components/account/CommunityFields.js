import { useTranslation } from 'react-i18next';
import TextField from '../forms/TextField.js';

export default function CommunityFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('projects.name')}
        autoCapitalize="words"
      />
      <TextField form={form} name="addressText" label={t('projects.address')} />
    </>
  );
}
