import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/lists/EmptyState.js';
import Screen from '../../components/layout/Screen.js';
import { openScreen } from '../../utils/navigate.js';

/** Shown for a URL that names none of the member's screens. */
export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('screens.NotFound')}>
      <EmptyState
        icon="compass-outline"
        title={t('desk.notFound.title')}
        hint={t('desk.notFound.hint')}
      >
        <Button
          label={t('desk.notFound.goHome')}
          onPress={() => openScreen('Home')}
        />
      </EmptyState>
    </Screen>
  );
}
