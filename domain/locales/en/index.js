import accounts from './accounts.json' with { type: 'json' };
import bank from './bank.json' with { type: 'json' };
import charges from './charges.json' with { type: 'json' };
import checks from './checks.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import contractors from './contractors.json' with { type: 'json' };
import desk from './desk.json' with { type: 'json' };
import documents from './documents.json' with { type: 'json' };
import fees from './fees.json' with { type: 'json' };
import imports from './imports.json' with { type: 'json' };
import meters from './meters.json' with { type: 'json' };
import logbook from './logbook.json' with { type: 'json' };
import inbox from './inbox.json' with { type: 'json' };
import mail from './mail.json' with { type: 'json' };
import orders from './orders.json' with { type: 'json' };
import patrol from './patrol.json' with { type: 'json' };
import phone from './phone.json' with { type: 'json' };
import publicPages from './publicPages.json' with { type: 'json' };
import reports from './reports.json' with { type: 'json' };
import restores from './restores.json' with { type: 'json' };
import search from './search.json' with { type: 'json' };
import shifts from './shifts.json' with { type: 'json' };
import sync from './sync.json' with { type: 'json' };

export default [
  common,
  accounts,
  orders,
  sync,
  patrol,
  shifts,
  logbook,
  checks,
  contractors,
  documents,
  fees,
  imports,
  bank,
  charges,
  meters,
  reports,
  restores,
  inbox,
  mail,
  publicPages,
  search,
  phone,
  desk,
];
