import { useTranslation } from 'react-i18next';
import Button from '../../ui/Button.js';

/** A Screen's footer for `account`. `onOpenSheet` gets `visit` or `payment`. */
export default function CollectBar({ account, label, onOpenSheet }) {
  const { t } = useTranslation();
  const isOwing = account.balanceCents > 0;
  return (
    <>
      {isOwing && (
        <Button
          grow
          variant="secondary"
          icon="walk-outline"
          label={t('fees.collection.visit')}
          onPress={() => onOpenSheet('visit')}
        />
      )}
      <Button
        grow={2}
        variant={isOwing ? undefined : 'secondary'}
        icon="cash-outline"
        label={isOwing ? label : t('fees.fields.advance')}
        onPress={() => onOpenSheet('payment')}
      />
    </>
  );
}
