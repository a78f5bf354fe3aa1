import { defineDateField, defineObjectField } from '../../core/fields.js';
import { createPattern } from '../../core/text.js';
import { formatCell, maskNationalIds } from '../../imports/cells.js';
import { defineColumns } from '../../imports/columns.js';
import {
  createBankDateParser,
  createSignedAmountParser,
  findCurrency,
  parseDirection,
  resemblesAmount,
} from './cells.js';

const BALANCE = 'balance|\\bbal\\b|saldo|solde|kontostand|egyenleg|余额|结余';
// Amounts beside the one that was booked.
const OTHER_AMOUNT = `${BALANCE}|foreign|original|local|fremd|oorspr|\\bfees?\\b|charges|\\brate\\b|limit|原币|外币|手续费|累计|笔数`;
const CREDIT =
  'cr[eé]dit|deposit|\\bin\\b|inflow|receipts|received|haben|eingang|abono|收入|贷方|存入|转入';
const DEBIT =
  'd[eé]b[ie]t|withdraw|\\bout\\b|outflow|\\bsoll|ausgang|cargo|支出|借方|支取|转出';

const AMOUNT = {
  createParser: createSignedAmountParser,
  acceptsCells: cells => cells.some(resemblesAmount),
};

// A transfer is stored whatever its note holds, so no text is rejected.
const TEXT = {
  createParser: () => cell => ({
    value: maskNationalIds(formatCell(cell).replace(/[\0\p{Cs}]/gu, '')),
  }),
};

export const TEXT_FIELDS = ['text', 'reference', 'memo'];

const MEMO_ALIASES =
  'memo|note|notes|remark|remarks|message|message for payee|comment|comments|purpose|remittance information|additional information|附言|交易附言|客户附言|用途|备注|客户摘要|留言|交易详情|verwendungszweck|mededelingen|mededeling|vrije mededeling|communication|közlemény';
const NOTE_HEADER_PATTERN =
  /descri|narrat|remark|beschreib|omschrijving|zweck|\bnotes?\b|\bref(?:erence)? ?\d\b|摘要|附言|备注|用途/i;

const DEFINITIONS = {
  date: {
    aliases:
      'transaction date|booking date|posting date|post date|date posted|posted date|entry date|completed date|txn date|交易日期|记账日期|入账日期|交易日|交易时间|datum|buchungstag|buchungsdatum|fecha|data|value date|created|time',
    headerPattern: /\bdat[ea]\b|d[aá]tum|fecha|日期|时间/i,
    acceptsCells: cells =>
      cells.length === 0 ||
      cells.some(cell => !/^\d\d?:\d\d|^\d{6}$/.test(formatCell(cell))),
    createParser: createBankDateParser,
    isKey: true,
    isIdentifier: true,
    isInTemplate: true,
  },
  amountCents: {
    ...AMOUNT,
    aliases:
      'billing amount|booked amount|记账金额|入账金额|入账币种/金额|transaction amount|交易金额|发生额|value|sum|credit/debit|debit/credit|credit/debit amount|debit/credit amount|buchungsbetrag|betrag|umsatz|bedrag|montant|importe|importo|monto|valor|belopp|beløb',
    headerPattern:
      /amount|\bamt\b|金额|betrag|bedrag|montant|kwota|összeg|částka/i,
    excludedHeader: createPattern(
      OTHER_AMOUNT,
      `^(?!.*(?:${DEBIT})).*(?:${CREDIT})(?! [a-z]{3}\\b)`,
      `^(?!.*(?:${CREDIT})).*(?:${DEBIT})`,
    ),
    isKey: true,
    isInTemplate: true,
  },
  creditCents: {
    ...AMOUNT,
    aliases: '记账金额(收入)|credit|credit amount|paid in|cr|bij',
    headerPattern: createPattern(CREDIT),
    excludedHeader: createPattern(
      OTHER_AMOUNT,
      DEBIT,
      'card|account|\\bno\\b|账[号户]',
    ),
  },
  debitCents: {
    ...AMOUNT,
    aliases: '记账金额(支出)|debit|debit amount|paid out|payments|dr|af',
    headerPattern: createPattern(DEBIT),
    excludedHeader: createPattern(
      OTHER_AMOUNT,
      CREDIT,
      'card|account|\\bno\\b|账[号户]',
    ),
  },
  direction: {
    aliases:
      'debit/credit|credit/debit|dr/cr|cr/dr|d/c|c/d|in/out|credit debit indicator|debit credit indicator|sign|借贷|借贷标志|借贷标识|借贷方向|收支|收支类型|收支方向|交易方向|af bij|soll/haben|s/h',
    acceptsCells: cells => !cells.some(cell => /\d\d|\d[.,]\d/.test(cell)),
    choices: {
      labelPrefix: 'bank.directions',
      values: ['in', 'out'],
      code: 'direction_unknown',
    },
    dashValue: 'out',
    createParser: () => parseDirection,
  },
  payerName: {
    ...TEXT,
    aliases:
      'payer|counterparty name|sender name|sender|remitter|remitter name|paid by|from|对方户名|对方账户名|对方账户名称|对方名称|对方姓名|对方单位|付款人|付款人名称|付款方|交易对方|对手信息|naam tegenpartij|counteraccount name|partner name|name|counterparty|other party|payee|auftraggeber|beguenstigter/zahlungspflichtiger|zahlungspflichtiger|empfänger|naam|nadawca|partner neve|ordenante',
    acceptsCells: cells =>
      cells.length === 0 ||
      !cells.every(cell =>
        /^(?:[A-Z]{2}\d\d[A-Z\d ]+|[\d *-]+)$/.test(formatCell(cell)),
      ),
    isInTemplate: true,
  },
  payerAccount: {
    ...TEXT,
    aliases:
      'counterparty account|counterparty iban|sender account|对方账号|对方账户|对方卡号|付款账号|付款人账号|tegenrekening|tegenrekening iban|rekeningnummer tegenpartij|counterparty',
  },
  text: {
    ...TEXT,
    aliases: `description|transaction description|details|transaction details|narrative|narration|particulars|摘要|交易摘要|交易说明|说明|商品|商品说明|buchungstext|omschrijving|libellé|concepto|descripción|descrição|descrizione|tytułem|${MEMO_ALIASES}`,
    headerPattern: NOTE_HEADER_PATTERN,
    isInTemplate: true,
  },
  reference: {
    ...TEXT,
    aliases: `payment reference|customer reference|your reference|ref|gestructureerde mededeling|referencia|référence|variable symbol|${MEMO_ALIASES}`,
    headerPattern: NOTE_HEADER_PATTERN,
  },
  memo: {
    ...TEXT,
    aliases: MEMO_ALIASES,
    headerPattern: NOTE_HEADER_PATTERN,
  },
  currency: {
    ...TEXT,
    aliases:
      'billing currency|记账币种|入账货币|入账币种|ccy|curr|币种|币别|货币|交易币种|buchungswährung|währung|waehrung|munt|devise|moneda|moeda|divisa|valuta|waluta|devizanem',
    headerPattern: /currency|币种/i,
    excludedHeader: createPattern(OTHER_AMOUNT),
    acceptsCells: cells =>
      cells.some(cell => findCurrency(cell) || /^\p{Sc}$/u.test(cell)),
  },
  balanceCents: {
    ...AMOUNT,
    aliases: 'running balance',
    headerPattern: createPattern(BALANCE),
  },
  state: {
    ...TEXT,
    aliases: 'status|transaction status|交易状态|当前状态',
  },
};

export const BANK_COLUMNS = defineColumns(
  defineObjectField({ date: defineDateField().required() }),
  Object.fromEntries(
    Object.entries(DEFINITIONS).map(([field, definition]) => [
      field,
      { titleKey: `bank.columns.${field}`, isInTemplate: false, ...definition },
    ]),
  ),
);
