import { createContext, useContext, useState } from 'react';
import { Platform } from 'react-native';
import { hasGmsSync } from 'react-native-device-info';
import PlanView from '../../components/maps/PlanView.js';
import StreetMap from './StreetMap.js';

/** Whether the Android build has a Google Maps key. MainActivity reports it, so it always matches the manifest. */
export const MapsKeyContext = createContext(false);

export default function MapView(props) {
  const hasMapsKey = useContext(MapsKeyContext);
  // Mounting Google's map without a key crashes the app.
  const [hasStreetMap] = useState(
    () => Platform.OS === 'ios' || (hasMapsKey && hasGmsSync()),
  );
  return hasStreetMap && !props.sitePlan ? (
    <StreetMap {...props} />
  ) : (
    <PlanView {...props} />
  );
}
