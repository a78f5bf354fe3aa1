import accounts from './accounts.json';
import checks from './checks.json';
import common from './common.json';
import desk from './desk.json';
import fees from './fees.json';
import imports from './imports.json';
import orders from './orders.json';
import patrol from './patrol.json';
import phone from './phone.json';
import reports from './reports.json';
import sync from './sync.json';

export default [
  common,
  accounts,
  orders,
  sync,
  patrol,
  checks,
  fees,
  imports,
  reports,
  phone,
  desk,
];
