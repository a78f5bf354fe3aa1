import { useTranslation } from 'react-i18next';
import { COLORS } from '../../../constants/theme.js';
import { callPhone } from '../../../utils/phoneCalls.js';
import IconButton from '../../ui/IconButton.js';

export default function CallButton({ resident: { name, phone } }) {
  const { t } = useTranslation();
  return phone ? (
    <IconButton
      variant="outlined"
      icon="call-outline"
      color={COLORS.action}
      label={t('fees.units.call', { name: name ?? phone })}
      onPress={() => callPhone(phone)}
    />
  ) : null;
}
