import {
  formatBuildings,
  formatNoticeDates,
} from '@estatecrew/domain/mail/printedPages.js';
import Row from '../../../components/layout/Row.js';
import { useFormats } from '../../../hooks/useFormats.js';
import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import InfoRow from '../../../components/ui/InfoRow.js';
import NoticeBadge from './NoticeBadge.js';

/** With `onPress` it is a list's card, which shows only the start of the text. */
export default function NoticeCard({ notice, onPress }) {
  const formats = useFormats();
  return (
    <Card onPress={onPress}>
      <Row isSpread wraps>
        <NoticeBadge notice={notice} />
        <AppText variant="detail">{formatNoticeDates(formats, notice)}</AppText>
      </Row>
      <AppText variant="title">{notice.title}</AppText>
      <AppText selectable={!onPress} numberOfLines={onPress && 2}>
        {notice.text}
      </AppText>
      <InfoRow
        icon="business-outline"
        text={formatBuildings(formats, notice)}
      />
    </Card>
  );
}
