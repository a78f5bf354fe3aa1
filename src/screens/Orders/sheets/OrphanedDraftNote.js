import { collectPhotoKeys } from '@estatecrew/domain/core/command.js';
import { convertEventToNote } from '@estatecrew/domain/orders/remedies.js';
import { canAddEvent, EVENT_RULES } from '@estatecrew/domain/orders/rules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import Button from '../../../components/ui/Button.js';
import Note from '../../../components/ui/Note.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import { useMember, useWorkspace } from '../../../store/context.js';

export const getEventDraftKey = (order, kind) =>
  `orderEvent:${order.id}:${kind}`;

/** Offers the note's `form` the draft of an event kind that `order` no longer allows. */
export default function OrphanedDraftNote({ order, form }) {
  const { t } = useTranslation();
  const member = useMember();
  const { drafts, releasePhotos } = useWorkspace();
  const findOrphanedKind = () =>
    Object.keys(EVENT_RULES).find(
      name =>
        convertEventToNote({
          ...drafts.get(getEventDraftKey(order, name)),
          kind: name,
        }) && !canAddEvent(order, member, { kind: name }),
    );
  const [kind, setKind] = useState(findOrphanedKind);

  const resolveDraft = useAction(async isKept => {
    const draftKey = getEventDraftKey(order, kind);
    const draft = drafts.get(draftKey);
    const { text, photoKeys } = form.values;
    if (isKept) {
      form.setValue('text', [text, draft.text].filter(Boolean).join('\n'));
      form.setValue('photoKeys', [...photoKeys, ...(draft.photoKeys ?? [])]);
      form.setValue('isFinishedWork', kind === 'complete');
    }
    await drafts.remove(draftKey);
    await releasePhotos(isKept ? [] : collectPhotoKeys(draft));
    setKind(findOrphanedKind());
  });

  return (
    kind && (
      <Note
        text={t('drafts.orphaned', { action: t(`orders.actions.${kind}`) })}
      >
        <Row wraps>
          <Button
            variant="link"
            label={t('drafts.useInNote')}
            onPress={() => resolveDraft(true)}
          />
          <Button
            variant="link"
            label={t('sync.discard')}
            onPress={() => resolveDraft(false)}
          />
        </Row>
      </Note>
    )
  );
}
