import { useTranslation } from 'react-i18next';
import Row from '../../../components/layout/Row.js';
import AppText from '../../../components/ui/AppText.js';
import Badge from '../../../components/ui/Badge.js';
import Button from '../../../components/ui/Button.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import { openRecord } from '../../../utils/navigate.js';
import { callPhone } from '../../../utils/phoneCalls.js';
import { formatList } from '../../../utils/text.js';
import { useContractorDevices } from '../hooks/useContractorDevices.js';

export default function ContractorCard({
  contractor: { id, name, trade, phone, email },
}) {
  const { t } = useTranslation();
  const devices = useContractorDevices(id);
  return (
    <Card
      role="group"
      aria-label={name}
      onPress={() => openRecord('contractors', id)}
      actions={
        phone && (
          <Button
            grow
            variant="pill"
            tone="green"
            icon="call-outline"
            label={t('contractors.call')}
            onPress={() => callPhone(phone)}
          />
        )
      }
    >
      {trade && (
        <Row>
          <Badge label={trade} icon="construct-outline" tone="cyan" />
        </Row>
      )}
      <AppText variant="title">{name}</AppText>
      <InfoRow icon="call-outline" text={phone} />
      <InfoRow icon="mail-outline" text={email} />
      <InfoRow
        icon="hardware-chip-outline"
        text={formatList(devices.map(({ code }) => code))}
        numberOfLines={2}
      />
    </Card>
  );
}
