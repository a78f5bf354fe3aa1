import {
  objectField,
  parseInput,
  textField,
} from '@estatecrew/domain/core/fields.js';

const contactSchema = objectField({
  email: textField(254).lowercase().email().required(),
});
const verifySchema = contactSchema.shape({ code: textField(6).required() });

export async function sendPasscode({ services, body }, response) {
  await services.signIn.sendPasscode(parseInput(contactSchema, body));
  response.json({ data: {} });
}

export async function verifyPasscode({ services, body }, response) {
  response.json(
    await services.signIn.verifyPasscode(parseInput(verifySchema, body)),
  );
}

export async function signOut({ services, access }, response) {
  await services.tokens.revokeToken(access.token);
  response.json({ data: {} });
}

export async function listProjects({ services, access }, response) {
  response.json({
    data: await services.projects.listProjects(access.user),
    nextCursor: null,
  });
}
