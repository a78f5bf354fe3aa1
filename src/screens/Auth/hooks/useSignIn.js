import {
  defineEmailField,
  MAX_DEVICE_KEY_COUNT,
  PASSCODE_LENGTH,
} from '@estatecrew/domain/accounts/signIn.js';
import { createFieldError } from '@estatecrew/domain/core/errors.js';
import {
  defineObjectField,
  parseInput,
} from '@estatecrew/domain/core/fields.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useForm } from '../../../hooks/forms/useForm.js';
import { useAppStore, useStoreApi } from '../../../store/context.js';
import { showToast } from '../../../store/toasts.js';
import { getDeviceRegion } from '../utils/deviceRegion.js';

const emailSchema = defineObjectField({
  contact: defineEmailField().required(),
});

export const isPhoneText = text =>
  /^[^a-z@]*\d[^a-z@]*$/i.test(text.normalize('NFKC'));

/**
 * The state of Sign-in. `delivery` is set once a passcode has been requested for the typed
 * contact. `lock` is `{ path, endsAt }` while the server rejects that route for it.
 */
export function useSignIn() {
  const { t, i18n } = useTranslation();
  const { getApi, signIn, saveSettings } = useStoreApi().getState();
  const { serverUrl, deviceKeys = [] } = useAppStore(state => state.settings);
  const [sent, setSent] = useState(null);
  const [lock, setLock] = useState(null);

  async function sendRequest(path, { contact, code }) {
    const identifier = isPhoneText(contact)
      ? { phone: contact, country: getDeviceRegion().country }
      : { email: parseInput(emailSchema, { contact }).contact };
    try {
      return await getApi().post(path, {
        ...identifier,
        code,
        language: i18n.language,
        deviceKeys: deviceKeys
          .filter(entry => entry.serverUrl === serverUrl)
          .map(({ key }) => key),
      });
    } catch (error) {
      if (error.details?.retryAfterSeconds) {
        const endsAt = Date.now() + error.details.retryAfterSeconds * 1000;
        setLock({ contact, path, endsAt });
      }
      if (error.code === 'passcode_invalid') {
        throw createFieldError(error.code, 'code', error.message);
      }
      const cause = error.fields?.phone ?? error.fields?.email;
      throw cause
        ? createFieldError(cause.code, 'contact', error.message, cause)
        : error;
    }
  }

  async function requestPasscode({ contact }) {
    const { data } = await sendRequest('/auth/code', { contact });
    setSent({ contact, delivery: data.delivery });
  }

  /** Stores the keys that give this device its own failure count at the user's next sign-in. */
  async function storeDeviceKeys({ accessToken, user: { id: userId } }) {
    const { data } = await getApi().request({
      url: '/auth/device-key',
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    await saveSettings({
      deviceKeys: [
        ...data.map(key => ({ key, userId, serverUrl })),
        ...deviceKeys.filter(entry => entry.userId !== userId),
      ].slice(0, MAX_DEVICE_KEY_COUNT),
    });
  }

  async function verifyPasscode(values) {
    if (values.code.length < PASSCODE_LENGTH) {
      throw createFieldError(
        'passcode_incomplete',
        'code',
        'code is too short',
      );
    }
    const session = await sendRequest('/auth/verify', values);
    // Without a key the device shares the count of unknown devices, and can still sign in.
    await storeDeviceKeys(session).catch(() => {});
    await signIn(session);
  }

  const form = useForm({
    initialValues: { contact: '', code: '' },
    onSubmit: values =>
      sent?.contact === values.contact
        ? verifyPasscode(values)
        : requestPasscode(values),
  });

  return {
    form,
    delivery: sent?.contact === form.values.contact ? sent.delivery : null,
    lock: lock?.contact === form.values.contact ? lock : null,
    clearLock: () => setLock(null),
    resendPasscode: useAction(async () => {
      await requestPasscode(form.values);
      form.setValue('code', '');
      showToast(t('signIn.resent'));
    }),
  };
}
