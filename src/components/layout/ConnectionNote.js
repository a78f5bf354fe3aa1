import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../store/context.js';
import Note from '../ui/Note.js';

/** Warns, while the app is offline, that the screen's action needs the server. */
export default function ConnectionNote() {
  const { t } = useTranslation();
  const isOnline = useAppStore(state => state.isOnline);
  return !isOnline && <Note text={t('errors.offline')} />;
}
