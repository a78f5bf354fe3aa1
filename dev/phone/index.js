import { readFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { createPhonePlatform } from '../../src/platform/index.js';
import { registerApp } from '../../src/platform/registerApp.js';
import { createDevPlatform } from '../panel/createDevPlatform.js';
import DevPanel from '../panel/DevPanel.js';

// The server of `npm run dev`. Android reaches it after `adb reverse tcp:3000 tcp:3000`.
const platform = createDevPlatform({
  ...createPhonePlatform(),
  serverUrl: 'http://127.0.0.1:3000',
  allowsHttp: true,
});

const readGpxFile = () =>
  pick().then(
    ([{ uri }]) => readFile(uri.startsWith('file:') ? decodeURI(uri) : uri),
    () => undefined,
  );

registerApp(platform, <DevPanel readGpxFile={readGpxFile} />);
