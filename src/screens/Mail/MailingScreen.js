import { stopMailing } from '@estatecrew/domain/mail/deliveries.js';
import { countDeliveries } from '@estatecrew/domain/mail/entities.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import InfoRow from '../../components/ui/InfoRow.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useMemberName } from '../../hooks/useMemberName.js';
import { usePlatform, useProject, useWorkspace } from '../../store/context.js';
import { showToast } from '../../store/toasts.js';
import { formatDateTime } from '../../utils/dates.js';
import { joinParts } from '../../utils/text.js';
import DeliveriesCard from './components/DeliveriesCard.js';
import MailingBadge, {
  countAddressees,
  formatProgress,
} from './components/MailingBadge.js';

/** Prints one document for the addressees who got no mail. The server splits a very large one into parts. */
function PrintButton({ mailing }) {
  const { t } = useTranslation();
  const { documentPrinter } = usePlatform();
  const { api } = useWorkspace();
  const [cursor, setCursor] = useState(null);
  const printPart = useAction(async () => {
    const { data, nextCursor } = await api.get(
      `/mailings/${mailing.id}/printout`,
      { cursor },
    );
    if (data) {
      await documentPrinter.printDocument(data);
    } else {
      showToast(t('mail.nothingToPrint'));
    }
    setCursor(nextCursor);
  });
  return (
    <Button
      grow
      icon="print-outline"
      label={
        cursor
          ? t('mail.printNext')
          : t('mail.printRest', {
              count: countDeliveries(mailing, 'printable'),
            })
      }
      onPress={printPart}
    />
  );
}

function Mailing({ mailing }) {
  const { t } = useTranslation();
  const getMemberName = useMemberName();
  const { kind, creatorId, createdAt, counts } = mailing;
  const workspace = useWorkspace();
  const stopSending = useAction(() =>
    workspace.dispatch(stopMailing, { recordId: mailing.id }),
  );
  return (
    <Screen
      title={t(`mail.kinds.${kind}`)}
      subtitle={mailing.label}
      footer={
        countDeliveries(mailing, 'printable') > 0 && (
          <PrintButton mailing={mailing} />
        )
      }
    >
      <Card>
        <Row isSpread wraps>
          <AppText variant="title">{formatProgress(mailing)}</AppText>
          <MailingBadge mailing={mailing} />
        </Row>
        <ProgressBar fraction={counts.sent / countAddressees(mailing)} />
        <InfoRow
          icon="person-outline"
          text={joinParts(
            creatorId ? getMemberName(creatorId) : t('memberNames.system'),
            formatDateTime(createdAt, useProject().timeZone),
          )}
        />
        {!mailing.closedAt && (
          <Button
            variant="pill"
            tone="red"
            icon="stop-circle-outline"
            label={t('commands.stopMailing')}
            onPress={stopSending}
          />
        )}
      </Card>
      <DeliveriesCard mailing={mailing} />
    </Screen>
  );
}

export default function MailingScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader entity="mailings" id={params.id} title={t('screens.Mailing')}>
      {mailing => <Mailing key={mailing.id} mailing={mailing} />}
    </RecordLoader>
  );
}
