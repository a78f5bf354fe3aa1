// What the importers of units and of residents share.
import { getToday } from '../ledger/entries.js';
import { parseText } from '../imports/cells.js';
import { getPayer, loadResidentsByUnit } from './payers.js';
import { copyResidentsToUnit } from './residents.js';

export const PHONE_ALIASES =
  'phone|phones|phone no|phone number|mobile|mobile no|mobile number|mobile phone|telephone|tel|contact phone|contact number|联系电话|手机|手机号|手机号码|电话|电话号码|联系方式';
export const EMAIL_ALIASES = 'email|email address|邮箱|电子邮箱|电子邮件';

/** Reads the first of the addresses in a cell. */
export function parseEmail(cell) {
  const { value, code } = parseText(cell);
  return code ? { code } : { value: value.split(/[\s,;，；、]/)[0] };
}

/** Reads the residents of `units`, and returns a view of them that follows the batch's writes. */
export function* loadResidentIndex(context, units) {
  const { records } = context;
  const unitIds = units.map(({ id }) => id);
  const residentsByUnit = yield* loadResidentsByUnit(context, unitIds);
  const getLatest = (entity, record) =>
    records.getChange(entity, record.id)?.record ?? record;
  const listResidents = ({ id }) =>
    (residentsByUnit.get(id) ?? []).map(each => getLatest('residents', each));
  return {
    listResidents,
    /** The tenant of `unit` who pays today, if any. */
    findTenant: unit =>
      getPayer(
        listResidents(unit).filter(({ role }) => role === 'tenant'),
        getToday(context),
        'tenant',
      ),
    addResident: (unit, resident) =>
      residentsByUnit.set(unit.id, [...listResidents(unit), resident]),
    refreshUnit: unit =>
      copyResidentsToUnit(
        context,
        getLatest('units', unit),
        listResidents(unit),
      ),
  };
}
