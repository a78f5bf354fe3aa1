import { hasAnyRole } from '@estatecrew/domain/core/roles.js';
import { renderNoticePages } from '@estatecrew/domain/mail/printedPages.js';
import { isNoticeCurrent } from '@estatecrew/domain/notices/rules.js';
import { DISPATCHER_ROLES } from '@estatecrew/domain/orders/rules.js';
import { useState } from 'react';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Screen from '../../components/layout/Screen.js';
import HistoryCard from '../../components/lists/HistoryCard.js';
import ListRow from '../../components/lists/ListRow.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useMailAction } from '../../components/records/mail/mailActions.js';
import Button from '../../components/ui/Button.js';
import { useAction } from '../../hooks/forms/useAction.js';
import { useToday } from '../../hooks/useToday.js';
import { useMember, usePlatform } from '../../store/context.js';
import { openRecord, openScreen } from '../../utils/navigate.js';
import NoticeCard from './components/NoticeCard.js';
import WithdrawSheet from './components/WithdrawSheet.js';

function Notice({ notice }) {
  const formats = useFormats();
  const { t } = formats;
  const { id } = notice;
  const { documentPrinter } = usePlatform();
  const isOffice = hasAnyRole(useMember(), DISPATCHER_ROLES);
  const canSend = isNoticeCurrent(notice, useToday()) && isOffice;
  const mail = useMailAction('notice', id);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const printPoster = useAction(() =>
    documentPrinter.printDocument(renderNoticePages(formats, notice)),
  );
  return (
    <Screen
      title={t('screens.Notice')}
      subtitle={formats.project.name}
      actions={[
        isOffice &&
          !notice.withdrawnAt && {
            icon: 'create-outline',
            label: t('notices.edit'),
            onPress: () => openScreen('NoticeForm', { id }),
          },
        canSend && {
          icon: 'trash-outline',
          label: t('notices.withdraw'),
          onPress: () => setIsWithdrawing(true),
        },
      ]}
      footer={
        canSend && (
          <>
            <Button
              grow
              variant="secondary"
              icon="print-outline"
              label={t('posters.print')}
              onPress={printPoster}
            />
            <Button grow {...mail.button} />
          </>
        )
      }
    >
      <NoticeCard notice={notice} />
      {isOffice && (
        <HistoryCard
          title={t('screens.Mailing')}
          icon="mail"
          entity="mailings"
          filter={{ sourceId: id }}
          renderRow={mailing => (
            <ListRow
              key={mailing.id}
              title={formats.formatDateTime(mailing.createdAt)}
              hint={`${t('mail.groups.sent')} ${mailing.counts.sent}`}
              onPress={() => openRecord('mailings', mailing.id)}
            />
          )}
        />
      )}
      {mail.sheet}
      {isWithdrawing && (
        <WithdrawSheet
          records={[notice]}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </Screen>
  );
}

export default function NoticeScreen({ route: { params } }) {
  const { t } = useFormats();
  return (
    <RecordLoader entity="notices" id={params.id} title={t('screens.Notice')}>
      {notice => <Notice notice={notice} />}
    </RecordLoader>
  );
}
