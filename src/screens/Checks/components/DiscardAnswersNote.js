import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardSheet } from '../../../components/sheets/Sheet.js';
import Button from '../../../components/ui/Button.js';
import Note from '../../../components/ui/Note.js';

export default function DiscardAnswersNote({ text, onDiscard }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Note text={text}>
      <Button
        variant="pill"
        tone="red"
        icon="trash-outline"
        label={t('checks.unsubmitted.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DiscardSheet
          onDiscard={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Note>
  );
}
