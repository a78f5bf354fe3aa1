import { collectPhotoKeys } from '@estatecrew/domain/core/command.js';
import { useTranslation } from 'react-i18next';
import PhotoGrid from '../../../components/photos/PhotoGrid.js';
import { listAnswerLines } from '../../../components/records/checks/checkText.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import { listDraftAnswers } from '../utils/answerDraft.js';
import DiscardAnswersNote from './DiscardAnswersNote.js';

/** The member's `draft` of a task that they no longer see. It is in storage format 1, without a copy of the task. */
export default function UnsubmittedAnswers({ draft, onDiscard }) {
  const { t } = useTranslation();
  const items = Object.keys(draft.answers).map(id => ({
    id,
    label: t('checks.columns.item'),
  }));
  const lines = [
    ...listAnswerLines(items, listDraftAnswers({ items }, draft)),
    draft.note,
  ];
  return (
    <Card title={t('checks.unsubmitted.title')} icon="document-text">
      <AppText selectable>{lines.filter(Boolean).join('\n')}</AppText>
      <PhotoGrid photoKeys={collectPhotoKeys(draft)} />
      <DiscardAnswersNote
        text={t('checks.unsubmitted.reason')}
        onDiscard={onDiscard}
      />
    </Card>
  );
}
