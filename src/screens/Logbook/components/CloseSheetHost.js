import { useEffect } from 'react';
import {
  dismissCloseSheet,
  useCloseSheetStore,
} from '../utils/closeSheetStore.js';
import CloseSheet from './CloseSheet.js';

export default function CloseSheetHost() {
  const entry = useCloseSheetStore(state => state.entry);
  useEffect(() => dismissCloseSheet, []);
  return entry && <CloseSheet records={[entry]} onClose={dismissCloseSheet} />;
}
