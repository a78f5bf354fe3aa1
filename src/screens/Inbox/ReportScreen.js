import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RecordLoader from '../../components/layout/RecordLoader.js';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import ListRow from '../../components/lists/ListRow.js';
import PhotoGrid from '../../components/photos/PhotoGrid.js';
import OrderLink from '../../components/records/orders/OrderLink.js';
import CallButton from '../../components/records/units/CallButton.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import InfoRow from '../../components/ui/InfoRow.js';
import Note from '../../components/ui/Note.js';
import { useMemberName } from '../../hooks/useMemberName.js';
import { useAppStore, useProject } from '../../store/context.js';
import { formatDateTime } from '../../utils/dates.js';
import { joinParts } from '../../utils/text.js';
import DeclineSheet from './components/DeclineSheet.js';
import JoinSheet from './components/JoinSheet.js';
import ReportBadge from './components/ReportBadge.js';
import { useOpenOrders } from './hooks/useOpenOrders.js';
import { formatLocation, openNewOrder } from './utils/reportText.js';

function RelatedOrdersNote({ report }) {
  const { t } = useTranslation();
  const { relatedOrders } = useOpenOrders(report);
  return (
    relatedOrders.length > 0 && (
      <Note text={t('orders.related.same', { count: relatedOrders.length })}>
        {relatedOrders.map(({ id }) => (
          <OrderLink key={id} id={id} icon="clipboard-outline" />
        ))}
      </Note>
    )
  );
}

function Report({ report }) {
  const { t } = useTranslation();
  const { timeZone } = useProject();
  const getMemberName = useMemberName();
  const location = useAppStore(({ records }) =>
    formatLocation(report, records),
  );
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const { residentName: name, residentPhone: phone, handledAt } = report;
  return (
    <Screen
      title={t('screens.ResidentReport')}
      subtitle={formatDateTime(report.createdAt, timeZone)}
      footer={
        !report.orderId && (
          <Button
            grow
            variant={handledAt ? 'secondary' : 'primary'}
            icon="clipboard-outline"
            label={t('inbox.accept')}
            onPress={() => openNewOrder(report)}
          />
        )
      }
    >
      <Card
        actions={
          !handledAt && (
            <>
              <Button
                grow
                variant="pill"
                tone="blue"
                icon="git-merge-outline"
                label={t('inbox.join')}
                onPress={() => setSheet('join')}
              />
              <Button
                grow
                variant="pill"
                tone="red"
                icon="close-circle-outline"
                label={t('inbox.decline')}
                onPress={() => setSheet('decline')}
              />
            </>
          )
        }
      >
        <Row>
          <ReportBadge report={report} />
        </Row>
        <AppText variant="strong" selectable>
          {report.description}
        </AppText>
        <InfoRow icon="location-outline" text={location} />
        <PhotoGrid photoKeys={report.photoKeys} />
        <ListRow
          icon="person-outline"
          title={name ?? t('inbox.anonymous')}
          hint={phone}
          accessory={<CallButton resident={{ name, phone }} />}
        />
        {!handledAt && <RelatedOrdersNote report={report} />}
      </Card>
      {handledAt && (
        <Card>
          <InfoRow
            icon="checkmark-done-outline"
            text={joinParts(
              t('inbox.handledBy', { name: getMemberName(report.handlerId) }),
              formatDateTime(handledAt, timeZone),
            )}
          />
          <OrderLink
            id={report.orderId}
            icon="clipboard-outline"
            label={t('screens.OrderDetail')}
          />
          {report.declineReason && <Note text={report.declineReason} />}
        </Card>
      )}
      {sheet === 'join' && <JoinSheet report={report} onClose={closeSheet} />}
      {sheet === 'decline' && (
        <DeclineSheet records={[report]} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export default function ReportScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <RecordLoader
      entity="residentReports"
      id={params.id}
      title={t('screens.ResidentReport')}
    >
      {report => <Report report={report} />}
    </RecordLoader>
  );
}
