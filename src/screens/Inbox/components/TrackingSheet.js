import { getTrackingPath } from '@estatecrew/domain/inbox/rules.js';
import { shareTrackingLink } from '@estatecrew/domain/inbox/trackingLinks.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import ConnectionNote from '../../../components/layout/ConnectionNote.js';
import ListRow from '../../../components/lists/ListRow.js';
import Sheet from '../../../components/sheets/Sheet.js';
import AppText from '../../../components/ui/AppText.js';
import Button from '../../../components/ui/Button.js';
import Note from '../../../components/ui/Note.js';
import { useAction } from '../../../hooks/forms/useAction.js';
import {
  usePlatform,
  useProject,
  usePublicUrl,
  useWorkspace,
} from '../../../store/context.js';
import { describeError } from '../../../utils/errorText.js';
import { formatReporter } from '../utils/reportText.js';

/** The link is fetched on one tap and shared on another, since a browser allows copying only during a tap. */
function CallerLink({ order, caller }) {
  const { t } = useTranslation();
  const { copyText } = usePlatform();
  const workspace = useWorkspace();
  const publicUrl = usePublicUrl();
  const { name } = useProject();
  const [{ url, error, isCopied }, setState] = useState({});
  const fetchLink = useAction(() =>
    workspace
      .runOnServer(shareTrackingLink, {
        recordId: order.id,
        payload: { callerId: caller.id },
      })
      .then(
        link => setState({ url: publicUrl + getTrackingPath(link) }),
        linkError => setState({ error: linkError }),
      ),
  );
  const shareLink = useAction(async () => {
    if (copyText) {
      await copyText(url);
      setState({ url, isCopied: true });
    } else {
      await Share.share({
        message: t('tracking.message', { name, number: order.number, url }),
      });
    }
  });
  const shareLabel = copyText ? t('tracking.copy') : t('tracking.share');
  return (
    <>
      <ListRow
        isFilled
        icon="link"
        tone="violet"
        title={t('tracking.getLink')}
        hint={formatReporter(caller)}
        onPress={fetchLink}
      />
      {error && <Note role="alert" tone="red" text={describeError(error)} />}
      {url && (
        <>
          <AppText variant="detail" selectable>
            {url}
          </AppText>
          <Button
            icon={isCopied ? 'checkmark' : 'share-outline'}
            label={isCopied ? t('tracking.copied') : shareLabel}
            onPress={shareLink}
          />
        </>
      )}
    </>
  );
}

/** `mailRow` holds the props of the row that mails the order's visit or completion, if it has one. */
export default function TrackingSheet({ order, mailRow, onClose }) {
  const { t } = useTranslation();
  const callers = order.callers.length > 0 ? order.callers : [{ id: order.id }];
  return (
    <Sheet title={t('tracking.title')} subtitle={order.title} onClose={onClose}>
      {mailRow && (
        <ListRow
          isFilled
          {...mailRow}
          onPress={() => {
            onClose();
            mailRow.onPress();
          }}
        />
      )}
      <ConnectionNote />
      {callers.map(caller => (
        <CallerLink key={caller.id} order={order} caller={caller} />
      ))}
      <AppText variant="caption">{t('tracking.hint')}</AppText>
    </Sheet>
  );
}
