import { useMemo } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { formatDevice } from './checkText.js';

/** Options for the project's devices. A retired one is listed only if it is among `selectedIds`. */
export function useDeviceOptions(selectedIds) {
  const devices = useRecords('devices', {
    filter: {
      or: [{ status: { ne: 'retired' } }, { id: { in: selectedIds } }],
    },
    sort: ['codeKey'],
  });
  return useMemo(
    () =>
      devices.map(device => ({
        value: device.id,
        label: formatDevice(device),
        hint: device.locationText,
      })),
    [devices],
  );
}

/** One option for each category in use, as its oldest device spells it. */
export function useCategoryOptions() {
  const devices = useRecords('devices', {
    filter: { categoryKey: { ne: null } },
    sort: ['categoryKey', 'createdAt'],
  });
  return useMemo(
    () =>
      devices
        .filter(
          ({ categoryKey }, index) =>
            categoryKey !== devices[index - 1]?.categoryKey,
        )
        .map(({ category }) => ({ value: category, label: category })),
    [devices],
  );
}
