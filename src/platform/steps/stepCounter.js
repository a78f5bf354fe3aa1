import { Platform } from 'react-native';
import { healthConnect } from './healthConnect.js';
import { healthKit } from './healthKit.js';

const UNKNOWN_STEPS = { steps: null, isComplete: false };

export const healthStore = Platform.OS === 'ios' ? healthKit : healthConnect;

export const stepCounter = {
  readSteps: async range =>
    (await healthStore.readSteps(range).catch(() => null)) ?? UNKNOWN_STEPS,
};
