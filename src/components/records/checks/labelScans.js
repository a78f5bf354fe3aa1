import { HOUR_MS } from '@estatecrew/domain/core/time.js';
import { create } from 'zustand';

const SCAN_LIFETIME_MS = 2 * HOUR_MS;

const useScanStore = create(() => ({ deviceId: null, expiryTime: 0 }));

/** Stores the device whose label was scanned last. Null clears it. */
export const setScannedDevice = deviceId =>
  useScanStore.setState({
    deviceId,
    expiryTime: Date.now() + SCAN_LIFETIME_MS,
  });

export const useIsLabelScanned = deviceId =>
  useScanStore(
    scan =>
      deviceId !== null &&
      scan.deviceId === deviceId &&
      Date.now() < scan.expiryTime,
  );
