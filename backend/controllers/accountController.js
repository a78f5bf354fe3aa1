import {
  parsePhone,
  definePhoneField,
} from '@estatecrew/domain/accounts/phones.js';
import { profileSchema } from '@estatecrew/domain/accounts/profile.js';
import {
  defineEmailField,
  MAX_DEVICE_KEY_COUNT,
  definePasscodeField,
} from '@estatecrew/domain/accounts/signIn.js';
import { createFieldError } from '@estatecrew/domain/core/errors.js';
import {
  defineArrayField,
  defineObjectField,
  parseInput,
  defineStringField,
  defineTextField,
} from '@estatecrew/domain/core/fields.js';
import { DEVICE_KEY_PATTERN } from '../services/auth/credentials.js';

const contactSchema = defineObjectField({
  email: defineEmailField(),
  phone: definePhoneField(),
  country: defineTextField(2),
  deviceKeys: defineArrayField(
    defineStringField().matches(DEVICE_KEY_PATTERN).required(),
    MAX_DEVICE_KEY_COUNT,
  ),
});
export const sendSchema = contactSchema.shape({
  language: defineTextField(35),
});
export const verifySchema = contactSchema.shape({
  code: definePasscodeField().required(),
});

/** Parses `body`, with its `phone` in E.164. */
function parseWithPhone(schema, body = {}) {
  const { phone, country, ...input } = parseInput(schema, body);
  return { ...input, phone: phone && parsePhone(phone, country) };
}

function parseContact(schema, body) {
  const input = parseWithPhone(schema, body);
  if (Boolean(input.email) === Boolean(input.phone)) {
    throw createFieldError(
      'required',
      'email',
      'exactly one of email and phone is required',
    );
  }
  return input;
}

export async function sendPasscode({ services, body, ip }, response) {
  const delivery = await services.passcodes.sendPasscode({
    ...parseContact(sendSchema, body),
    ip,
  });
  response.json({ data: { delivery } });
}

export async function verifyPasscode({ services, body }, response) {
  response.json(
    await services.signIn.verifyPasscode(parseContact(verifySchema, body)),
  );
}

export function listDeviceKeys({ services, access }, response) {
  response.json({
    data: services.signIn.listDeviceKeys(access),
    nextCursor: null,
  });
}

export async function signOut({ services, access }, response) {
  await services.tokens.revokeToken(access.token);
  response.json({ data: {} });
}

export async function issuePasscode({ services, access, params }, response) {
  response.status(201).json({
    data: await services.passcodes.issueManagedPasscode(
      access.member,
      params.id,
    ),
  });
}

export function showProfile({ access }, response) {
  response.json({ data: access.user });
}

export async function updateProfile({ services, access, body }, response) {
  response.json({
    data: await services.users.updateProfile(
      access.user,
      parseWithPhone(profileSchema, body),
    ),
  });
}

export async function deleteAccount({ services, access }, response) {
  await services.users.deleteAccount(access.user);
  response.json({ data: {} });
}
