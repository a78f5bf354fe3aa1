import { deriveId } from '../../core/ids.js';
import { foldText } from '../../core/text.js';

export const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';

const TITLE_PATTERN =
  /\b(?:mr|mrs|ms|miss|mx|dr|prof|herr|frau|mme)\b|先生|女士/g;
const NAME_SEPARATOR_PATTERN = /[,;/&+、]| and /;
// The words around a name in a bank's description or a payer's note.
const FILLER_PATTERN = new RegExp(
  [
    `\\b(?:${MONTH}|from|frm|to|for|by|of|and|via|ref|reference|funds?|transfer|trf|tfr|xfer|payments?|pymt|pmt|paid|pay|faster|fps|fpi|bgc|bacs|chaps|ach|sepa|neft|imps|upi|zelle|giro|wire|credit|deposit|receipt|received|incoming|inward|instant|standing|order|online|mobile|internet|bank|banking|direct|fees?|rent|dues|levy|management|mgmt|maintenance|service|charges?|property|water|parking|monthly|flat|apt|apartment|unit|room|tower|block|building|thanks?|you|gutschrift|uberweisung|virement|transferencia)\\b`,
    '物业管理费|物业费|管理费|停车费|车位费|[水电]+费|缴费|交费|转账|汇款|汇入|转存|入账|跨行|他行|网银|手机银行|业主|住户|号楼|单元|\\d+[栋幢座室号年月日]?份?',
    "[^\\p{L} .'’-]| - ",
  ].join('|'),
  'gu',
);
const PAYER_WORD_PATTERN = /\b(?:from|frm|by|ref)\b/i;
// Many people pay under these names.
const INTERMEDIARY_PATTERN =
  /\b(?:cash|che(?:que|ck)|atm|branch|counter|post office|interest|unknown|anonymous|paypal|stripe|revolut|transferwise|alipay|tenpay|wechat|bank$)\b|现金|现存|柜[台面]|利息|支付宝|财付通|微信|银联|网联/;

const foldName = text =>
  foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');

const splitName = name =>
  name
    .replace(TITLE_PATTERN, ' ')
    .replace(/['’]|(?<=\p{Script=Han}) (?=\p{Script=Han})/gu, '')
    .match(/[\p{L}\p{M}\d*]+/gu) ?? [];

/** Banks write a name's words in either order. */
const toNameKey = words => [...words].sort().join(' ');

const isFullName = words =>
  words.length > 1 || /^\p{Script=Han}{2,}$/u.test(words[0] ?? '');

/** The words of `name` as a whole, and of each person in it. */
function listPeople(name) {
  const folded = foldName(name ?? '');
  const parts = folded.split(NAME_SEPARATOR_PATTERN);
  return [
    splitName(folded),
    ...(parts.length > 1 ? parts.map(splitName).filter(isFullName) : []),
  ].filter(words => words.length > 0);
}

/** The runs of words in `text` that may be a name. */
const listNamesInText = text =>
  foldName(text ?? '')
    .split(FILLER_PATTERN)
    .map(splitName)
    .filter(isFullName);

/** The keys under which a resident's `name` is found: in full, and with the first name's initial. */
export const listResidentKeys = name =>
  listPeople(name).flatMap(words =>
    words.length > 1 && /^[a-z]+$/.test(words[0] + words.at(-1))
      ? [toNameKey(words), toNameKey([words[0][0], words.at(-1)])]
      : toNameKey(words),
  );

/** The keys of the names in a line's payer and text. */
export const listLineKeys = ({ payerName, text }) =>
  [...listPeople(payerName), ...listNamesInText(text)].map(toNameKey);

/**
 * Identifies who paid, by name and account, or is null if that could be anyone. In a file
 * without payers, the name is taken from a text such as `TRANSFER FROM ANA SILVA`.
 */
export function getPayerId({ payerName, payerAccount, text }) {
  const key = toNameKey(
    payerName
      ? splitName(foldName(payerName))
      : (PAYER_WORD_PATTERN.test(text) && listNamesInText(text)[0]) || [],
  );
  const isShared =
    INTERMEDIARY_PATTERN.test(foldName(payerName ?? text ?? '')) ||
    !/\p{L}/u.test(key.replace(FILLER_PATTERN, '')) ||
    (key.includes('*') && !payerAccount);
  return isShared
    ? null
    : deriveId('bankPayer', key, payerAccount?.replace(/\W/g, '') ?? '');
}
