import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import AppText from '../../src/components/ui/AppText.js';
import Field from '../../src/components/forms/Field.js';
import Sheet from '../../src/components/sheets/Sheet.js';
import Touchable from '../../src/components/ui/Touchable.js';
import { COLORS, GAP, RADII, TONES } from '../../src/constants/theme.js';
import { useAppStore, usePlatform } from '../../src/store/context.js';
import DevSetting from './DevSetting.js';
import MailConsole from './MailConsole.js';
import MovementControls from './MovementControls.js';
import PasscodeConsole from './PasscodeConsole.js';
import TestLogins from './TestLogins.js';

const SENSOR_SETTINGS = [
  {
    label: 'Pace',
    path: 'pace',
    choices: { 'Real time': 1, 'Five times as fast': 5 },
  },
  {
    label: 'Accuracy',
    path: 'accuracyM',
    choices: { '5 m': 5, '20 m': 20, '50 m': 50, '80 m': 80, 'No fix': null },
  },
  {
    label: 'Fixes are reported as',
    path: 'isMocked',
    choices: { Genuine: false, Mocked: true },
  },
  {
    label: 'Location permission',
    path: 'permissions.location',
    choices: {
      Always: 'granted',
      'While using': 'while-using',
      'Not asked': 'undetermined',
      Denied: 'blocked',
    },
  },
  {
    label: 'Steps permission',
    path: 'permissions.steps',
    choices: { Allowed: 'granted', Denied: 'blocked' },
  },
  {
    label: 'Camera permission',
    path: 'permissions.camera',
    choices: { Allowed: 'granted', Denied: 'blocked' },
  },
];

/**
 * A child of `<App>`, whose platform comes from createDevPlatform.
 * `readGpxFile()` resolves to the text of a file that the user picks, if any.
 */
export default function DevPanel({ readGpxFile }) {
  const { store } = usePlatform().devControls;
  const isOnline = useStore(store, state => state.isOnline);
  const isSimulated = useStore(store, state => state.isSimulated);
  const isSignedOut = useAppStore(
    ({ isStarted, session }) => isStarted && !session,
  );
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  return (
    <>
      {isSignedOut && (
        <View
          role="region"
          aria-label="Test logins"
          style={[styles.bar, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.barContent}>
            <AppText variant="label" color={TONES.amber.text}>
              Open the demo community as
            </AppText>
            <TestLogins />
            <PasscodeConsole maxCount={1} />
          </View>
        </View>
      )}
      <View
        role="region"
        aria-label="Development"
        style={[styles.handleFrame, { top: insets.top }]}
      >
        <Touchable
          aria-label="Dev panel"
          hitSlop={GAP}
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        >
          <AppText variant="badge" color={TONES.amber.text}>
            {isOnline ? 'DEV' : 'DEV · no network'}
          </AppText>
        </Touchable>
      </View>
      {isOpen && (
        <Sheet title="Dev panel" onClose={closePanel}>
          <DevSetting
            label="Network"
            path="isOnline"
            choices={{ Connected: true, 'Airplane mode': false }}
          />
          <Field label="Test logins">
            <TestLogins showsAll onSignIn={closePanel} />
            <PasscodeConsole maxCount={3} />
          </Field>
          <Field label="Residents">
            <MailConsole />
          </Field>
          <DevSetting
            label="Position and steps"
            path="isSimulated"
            choices={{ Simulated: true, "This device's": false }}
          />
          {isSimulated && (
            <MovementControls readGpxFile={readGpxFile} onMove={closePanel} />
          )}
          {isSimulated &&
            SENSOR_SETTINGS.map(setting => (
              <DevSetting key={setting.path} {...setting} />
            ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 3,
    borderTopColor: COLORS.accent,
    backgroundColor: COLORS.note,
  },
  barContent: { width: '100%', maxWidth: 600, gap: 8, padding: GAP },
  handleFrame: { position: 'absolute', alignSelf: 'center' },
  handle: {
    paddingHorizontal: 20,
    paddingVertical: 1,
    borderBottomLeftRadius: RADII.input,
    borderBottomRightRadius: RADII.input,
    backgroundColor: TONES.amber.fill,
  },
});
