import Share from 'react-native-share';
import { rethrowAs } from './adapterError.js';
import { toFileUri } from './files.js';
import { trackSystemScreen } from './systemScreens.js';

/** Opens the system's share sheet, which also prints and saves. Dismissing it is not a failure. */
export const shareFile = trackSystemScreen((path, title) =>
  Share.open({ url: toFileUri(path), title, failOnCancel: false }).catch(
    rethrowAs('share_failed', 'Share.open'),
  ),
);
