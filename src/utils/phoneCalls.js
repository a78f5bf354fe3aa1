import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '../store/toasts.js';

const FIRST_NUMBER_PATTERN = /\+?\d[\d\s().\u2010-\u2015-]{2,}/;

/** Opens the dialler with the first number in `phoneText`, which is free text. */
export async function callPhone(phoneText) {
  const [number] =
    phoneText.normalize('NFKC').match(FIRST_NUMBER_PATTERN) ?? [];
  const reportFailure = () =>
    showToast(t('phoneCalls.failed', { phone: phoneText }), 'amber');
  await (number
    ? Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(
        reportFailure,
      )
    : reportFailure());
}
