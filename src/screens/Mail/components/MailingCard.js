import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import RecentTime from '../../../components/ui/RecentTime.js';
import { openRecord } from '../../../utils/navigate.js';
import MailingBadge, { formatProgress } from './MailingBadge.js';

export default function MailingCard({ mailing }) {
  const { t } = useTranslation();
  return (
    <Card onPress={() => openRecord('mailings', mailing.id)}>
      <Row isSpread wraps>
        <MailingBadge mailing={mailing} />
        <RecentTime instant={mailing.createdAt} />
      </Row>
      <AppText variant="title">{t(`mail.kinds.${mailing.kind}`)}</AppText>
      <InfoRow icon="document-text-outline" text={mailing.label} />
      <InfoRow icon="mail-outline" text={formatProgress(mailing)} />
    </Card>
  );
}
