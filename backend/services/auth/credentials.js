import { createHmac, timingSafeEqual } from 'node:crypto';

export const DEVICE_KEY_PATTERN = /^[0-9a-f]{64}\.[0-9a-f]{64}$/;

/** The inbox that receives the mail to `login`: providers ignore a +tag, and Gmail also ignores dots. */
function getMailbox(login) {
  const [name, domain] = login.split('@');
  if (!domain) {
    return login;
  }
  const [untaggedName] = name.split('+');
  return ['gmail.com', 'googlemail.com'].includes(domain)
    ? `${untaggedName.replaceAll('.', '')}@gmail.com`
    : `${untaggedName}@${domain}`;
}

/**
 * Derives what sign-in stores from `appSecret`, so that no table holds a passcode or
 * an unverified contact detail. A `login` is what a passcode signs in: an e-mail
 * address, a phone in E.164, or the id of a managed account.
 */
export function createCredentials(appSecret) {
  const computeHmac = (...parts) =>
    createHmac('sha256', appSecret).update(JSON.stringify(parts)).digest('hex');

  const signDevice = (login, deviceId) =>
    `${deviceId}.${computeHmac('device', login, deviceId)}`;

  const isDeviceKeyOf = (login, deviceKey) =>
    timingSafeEqual(
      Buffer.from(deviceKey),
      Buffer.from(signDevice(login, deviceKey.split('.')[0])),
    );

  return {
    hashPasscode: (login, code) => computeHmac('passcode', login, code),

    hashLimitKey: (subject, key) => computeHmac('limit', subject, key),

    /** Proof that a device has signed in as `login`. A token yields only one. */
    createDeviceKey: (login, token) =>
      signDevice(login, computeHmac('deviceId', token.hash)),

    /**
     * The keys of a requester's passcode, failure count and count of sent passcodes. Each device
     * that has signed in as `login` is a requester, and all other devices together are one.
     */
    getRequesterKeys(login, deviceKeys = []) {
      const deviceKey = deviceKeys.find(key => isDeviceKeyOf(login, key));
      return {
        failureKey: computeHmac('failures', login, deviceKey),
        requesterKey: computeHmac('requester', login, deviceKey),
        sendCountKey: computeHmac('requester', getMailbox(login), deviceKey),
      };
    },
  };
}
