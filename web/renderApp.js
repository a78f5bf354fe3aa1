import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';
import i18next from 'i18next';
import { AppRegistry } from 'react-native';
import { subscribeToAccessLoss } from '../src/store/accessLoss.js';
import { clearDownloads } from './platform/photoStore.js';
import './page.css';

export function renderApp(platform, Root) {
  subscribeToAccessLoss(platform, clearDownloads);
  const iconFont = new FontFace('Ionicons', `url(${iconFontUrl})`, {
    display: 'block',
  });
  document.fonts.add(iconFont);
  // Otherwise the download starts at the first icon, and competes with the screens' code.
  iconFont
    .load()
    .catch(error => console.warn('icon font is unavailable', error));
  i18next.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  AppRegistry.registerComponent('EstateCrew', () => Root);
  AppRegistry.runApplication('EstateCrew', {
    rootTag: document.getElementById('root'),
  });
}
