import { collectPhotoKeys } from '@estatecrew/domain/core/command.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import Note from '../../../components/ui/Note.js';
import PhotoGrid from '../../../components/photos/PhotoGrid.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useWorkspace } from '../../../store/context.js';
import { getDraftKey, listDraftAnswers } from '../utils/answerDraft.js';
import { listAnswerLines } from '../../../components/records/checks/checkText.js';

/** The member's draft of a task that was completed, withdrawn or reassigned while they filled it in. */
export default function UnsubmittedAnswers({ task }) {
  const { t } = useTranslation();
  const { drafts, releasePhotos } = useWorkspace();
  const [draft, setDraft] = useState(() => drafts.get(getDraftKey(task)));
  const discardDraft = useAction(async () => {
    await drafts.remove(getDraftKey(task));
    setDraft(null);
    await releasePhotos(collectPhotoKeys(draft));
  });
  if (!draft) {
    return null;
  }
  const lines = [
    ...listAnswerLines(task.items, listDraftAnswers(task, draft)),
    draft.note,
  ];
  return (
    <Card title={t('checks.unsubmitted.title')} icon="document-text">
      <Note text={t('checks.unsubmitted.reason')} />
      <AppText selectable>{lines.filter(Boolean).join('\n')}</AppText>
      <PhotoGrid photoKeys={collectPhotoKeys(draft)} />
      <Button
        variant="pill"
        tone="red"
        icon="trash-outline"
        label={t('checks.unsubmitted.discard')}
        onPress={discardDraft}
      />
    </Card>
  );
}
