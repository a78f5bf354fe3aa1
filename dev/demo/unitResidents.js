import { addDays, toLocalDate } from '@estatecrew/domain/core/time.js';
import { commands } from '@estatecrew/domain/registry.js';

/** Adds a tenant with a bill, an occupant, a sale with arrears, an adjustment and the payment instructions. */
export async function seedResidents(
  { runCommand, listRecords, project },
  units,
  at,
) {
  const date = toLocalDate(at, project.timeZone);
  const runAsAccountant = (command, body, record) =>
    runCommand('accountant', at, command, body, record);
  const findRecord = async (entity, filter) =>
    (await listRecords(entity, { filter, sort: ['createdAt', 'id'] }))[0];

  const tenant = await runAsAccountant(commands.createResident, {
    unitId: units[35].id,
    role: 'tenant',
    name: 'Mei Wong',
    phone: '(202) 555-0171',
    email: 'mei.wong@example.com',
    fromDate: addDays(date, -150),
  });
  await runAsAccountant(commands.createBill, {
    unitId: tenant.unitId,
    residentId: tenant.id,
    period: date.slice(0, 7),
    item: 'Storage room',
    amountCents: 3500,
    dueDate: addDays(date, 7),
  });
  await runAsAccountant(commands.createResident, {
    unitId: units[0].id,
    role: 'occupant',
    name: 'Victor Chen',
    phone: '(202) 555-0172',
  });
  await runAsAccountant(
    commands.changeOwner,
    { fromDate: date, name: 'Tariq Bello', phone: '(202) 555-0173' },
    await findRecord('units', { id: units[3].id }),
  );
  await runAsAccountant(
    commands.adjustBill,
    { amountCents: -2000, reason: 'The lift was out for a week.' },
    await findRecord('bills', { unitId: units[35].id, status: 'partial' }),
  );
  await runAsAccountant(
    commands.setPaymentInstructions,
    {
      paymentInstructions:
        'By transfer to Riverside Gardens, account 0123 4567 89 at Example Bank.\nIn cash at the clubhouse office, Monday to Saturday, 9:00 to 17:00.',
    },
    await findRecord('projects', {}),
  );
}
