/** Imports `unitCount` units of `building`. */
export function importUnits(manager, unitCount, building = 'A') {
  const lines = Array.from(
    { length: unitCount },
    (_, index) => `${building},${1001 + index},Owner ${index},80`,
  );
  const form = new FormData();
  form.append(
    'file',
    new Blob([['Building,Room,Owner,Area', ...lines].join('\n')]),
    'units.csv',
  );
  return manager.post('/imports/units', form);
}

export const billAllUnits = manager =>
  manager.post('/bills/generate', {
    period: '2027-01',
    item: 'Management fee',
    rateCentsPerM2: 250,
  });

export async function createBilledUnits(manager, unitCount) {
  await importUnits(manager, unitCount);
  await billAllUnits(manager);
}
