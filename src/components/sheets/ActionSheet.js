import { useTranslation } from 'react-i18next';
import ListRow from '../lists/ListRow.js';
import Sheet from './Sheet.js';

/** `actions` are `{ icon, tone, title, hint, onPress }`. Choosing one closes the sheet first. */
export default function ActionSheet({ title, subtitle, actions, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title ?? t('common.moreActions')}
      subtitle={subtitle}
      onClose={onClose}
    >
      {actions.filter(Boolean).map(action => (
        <ListRow
          key={action.title}
          isFilled
          {...action}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
