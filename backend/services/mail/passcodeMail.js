import { PASSCODE_LIFETIME_MINUTES } from '@estatecrew/domain/accounts/signIn.js';

const TEMPLATES = {
  en: code => ({
    subject: 'Your EstateCrew passcode',
    paragraphs: [
      `Your EstateCrew passcode is ${code}.`,
      `It works once, for ${PASSCODE_LIFETIME_MINUTES} minutes. Do not give it to anyone.`,
      'If you did not ask for it, you can ignore this message.',
    ],
  }),
  zh: code => ({
    subject: 'EstateCrew 登录验证码',
    paragraphs: [
      `您的 EstateCrew 验证码是 ${code}。`,
      `验证码 ${PASSCODE_LIFETIME_MINUTES} 分钟内有效，只能使用一次，请勿告诉他人。`,
      '如非本人操作，请忽略此邮件。',
    ],
  }),
};

/** Returns `{ subject, text }` in the language of the tag `language`, or else in English. */
export function composePasscodeMail({ code, language, publicUrl }) {
  const { subject, paragraphs } =
    TEMPLATES[
      Object.keys(TEMPLATES).find(key => language?.startsWith(key)) ?? 'en'
    ](code);
  return {
    subject,
    text: paragraphs.concat(publicUrl ? `${publicUrl}/app/` : []).join('\n\n'),
  };
}
