import { useTranslation } from 'react-i18next';
import LoadState from '../components/layout/LoadState.js';
import Screen from '../components/layout/Screen.js';
import { useAppStore } from '../store/context.js';

/** The frame of the screen `name` while its code or records are loading, or have failed to load with `error`. */
export default function PendingScreen({ name, error, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useAppStore(state => state.isOnline);
  return (
    <Screen title={t([`screens.${name}`, 'app.name'])}>
      <LoadState
        error={error && (isOnline ? error : { code: 'offline' })}
        onRetry={onRetry}
      />
    </Screen>
  );
}
