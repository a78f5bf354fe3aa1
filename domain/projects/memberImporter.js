// Rows are phone-only staff. Anyone with an account of their own joins by the invite code.
import { insertManagedMember } from '../accounts/managedMembers.js';
import { parsePhone, definePhoneField } from '../accounts/phones.js';
import { definePersonNameField } from '../accounts/signIn.js';
import { defineObjectField } from '../core/fields.js';
import { ROLES } from '../core/roles.js';
import { changeMembership, defineRolesField } from './updateMember.js';
import { parsePersonalText } from '../imports/cells.js';
import { groupByKey, pickChanges, rejectRow } from '../imports/changes.js';
import { defineColumns, defineTerms } from '../imports/columns.js';
import { joinNameParts, NAME_PART_COLUMNS } from '../imports/names.js';

const ROLE_ALIASES = {
  manager: '经理',
  repair: 'Technician|Maintenance|Engineer|维修|维修工|维修员|工程',
  service: 'Customer service clerk|Clerk|客服专员|管家|收费员',
  quality: 'Inspector|品质|质检|质检员',
  security: 'Guard|保安员|安保|秩序员',
  finance: 'Accountant|Accounts|Bookkeeper|Cashier|Treasurer|会计|出纳',
  grounds:
    'Cleaner|Cleaning|Gardener|Groundskeeper|Janitor|保洁|保洁员|绿化|绿化工|园丁',
};
const ROLE_SEPARATOR_PATTERN = /[,;/|&+，；、兼\n]| and /;
const PHONE_SEPARATOR_PATTERN = /[,;/，；、]/;

const memberSchema = defineObjectField({
  name: definePersonNameField().required(),
  phone: definePhoneField().required(),
  roles: defineRolesField().required(),
});

const ROLE_TERMS = defineTerms('roles', ROLE_ALIASES, 'role_unknown');
const parseRole = ROLE_TERMS.createParser();

function parseRoles(cell) {
  const results = String(cell)
    .split(ROLE_SEPARATOR_PATTERN)
    .flatMap(text => (parseRole(text).value ? text : text.split(/\s+/)))
    .filter(Boolean)
    .map(parseRole);
  return (
    results.find(({ code }) => code) ?? {
      value: ROLES.filter(role => results.some(({ value }) => value === role)),
    }
  );
}

/** Reads E.164. Of several numbers in a cell, the first signs in. */
const createPhoneParser =
  ({ project }) =>
  cell => {
    const { value, code } = parsePersonalText(cell);
    try {
      return code
        ? { code }
        : {
            value: parsePhone(
              value.split(PHONE_SEPARATOR_PATTERN)[0],
              project.country,
            ),
          };
    } catch (error) {
      return { code: error.code };
    }
  };

export const memberImporter = {
  columns: defineColumns(memberSchema, {
    name: {
      titleKey: 'columns.personName',
      aliases:
        'full name|staff name|employee name|member name|employee|staff|员工姓名|员工名称|员工|名字|名称',
      createParser: () => parsePersonalText,
      isName: true,
    },
    ...NAME_PART_COLUMNS,
    phone: {
      aliases:
        'mobile|mobile phone|mobile no|mobile number|phone no|phone number|telephone|tel|手机|手机号码|联系电话|电话|电话号码|联系方式',
      createParser: createPhoneParser,
      isKey: true,
      isIdentifier: true,
    },
    roles: {
      aliases: 'role|position|job|job title|角色|职位|职务|工种',
      choices: {
        ...ROLE_TERMS.choices,
        values: ROLES.filter(role => role !== 'manager'),
      },
      createParser: () => parseRoles,
    },
  }),
  keyField: 'phone',
  completeValues: values => joinNameParts(values, 'name'),
  formatLabel: ({ name, phone }) => name ?? phone,

  *loadMatcher({ records }, rows) {
    const members = groupByKey(
      yield* records.find('members', {
        filter: {
          phone: { in: rows.map(({ values }) => values.phone) },
          joinedAt: { ne: null },
        },
      }),
      ({ phone }) => phone,
    );
    return ({ values: { phone } }) => {
      const record = members
        .get(phone)
        ?.find(({ status }) => status === 'active');
      // An old staff list must not give access back.
      if (members.has(phone) && !record) {
        rejectRow('member_was_removed', 'phone', {
          name: members.get(phone)[0].name,
        });
      }
      return { key: phone, record };
    };
  },
  createRecord: insertManagedMember,
  listChanges: (_context, values, { record }) => ({
    ...(record.isManaged && pickChanges(record, values, ['name'])),
    ...(values.roles &&
      String(values.roles) !== String(record.roles) && { roles: values.roles }),
  }),
  *updateRecord(context, { name, roles }, { record }) {
    // Such a member types their own phone, so it cannot prove whom the row means.
    if (!record.isManaged) {
      rejectRow('member_has_account', 'roles', { name: record.name });
    }
    const member = name
      ? context.records.revise('members', record, { name })
      : record;
    if (roles) {
      yield* changeMembership(context, member, { roles });
    }
  },
};
