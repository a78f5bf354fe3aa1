import { collectPhotoKeys } from '@estatecrew/domain/core/command.js';
import { useState } from 'react';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useWorkspace } from '../../../store/context.js';
import { getDraftKey } from '../utils/answerDraft.js';

/** The member's unsubmitted answers to the task `taskId`, as stored at this render. */
export function useAnswerDraft(taskId) {
  const { drafts, releasePhotos } = useWorkspace();
  const [discardedDraft, setDiscardedDraft] = useState(null);
  const draft = drafts.get(getDraftKey(taskId));
  const discardDraft = useAction(async () => {
    const latestDraft = drafts.get(getDraftKey(taskId));
    await drafts.remove(getDraftKey(taskId));
    setDiscardedDraft(draft);
    await releasePhotos(collectPhotoKeys(latestDraft));
  });
  return { draft: draft === discardedDraft ? undefined : draft, discardDraft };
}
