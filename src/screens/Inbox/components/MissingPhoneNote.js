import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import Button from '../../../components/ui/Button.js';
import Note from '../../../components/ui/Note.js';
import { useProject } from '../../../store/context.js';
import SettingsSheet from './SettingsSheet.js';

export default function MissingPhoneNote() {
  const { t } = useTranslation();
  const { officePhone } = useProject();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {!officePhone && (
        <Note text={t('posters.noPhone')}>
          <Row>
            <Button
              variant="pill"
              icon="call-outline"
              label={t('posters.settings.officePhone')}
              onPress={() => setIsEditing(true)}
            />
          </Row>
        </Note>
      )}
      {isEditing && <SettingsSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
