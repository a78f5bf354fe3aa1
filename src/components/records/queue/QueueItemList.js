import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import { GAP } from '../../../constants/theme.js';
import { useAppStore } from '../../../store/context.js';
import { groupByAction } from '../../../store/selectors.js';
import QueueGroupCard from './QueueGroupCard.js';

const PAGE_SIZE = 20;
const SECTION_STATUSES = {
  notSent: ['conflict', 'refused'],
  escalated: ['escalated'],
  waiting: ['pending'],
};

/**
 * The open project's queue by user action, or `empty` if there is nothing to show.
 * It also works for a removed member, who has no records and no navigator.
 */
export default function QueueItemList({ empty = null }) {
  const { t } = useTranslation();
  const queueItems = useAppStore(state => state.queueItems);
  const groups = useMemo(() => groupByAction(queueItems), [queueItems]);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (groups.length === 0) {
    return empty;
  }
  return Object.entries(SECTION_STATUSES).map(([section, statuses]) => {
    const members = groups.filter(({ status }) => statuses.includes(status));
    return (
      members.length > 0 && (
        <View key={section} style={styles.section}>
          <AppText variant="section" headingLevel={2}>
            {t(`sync.sections.${section}`)}
          </AppText>
          {members.slice(0, shownCount).map(group => (
            <QueueGroupCard key={group.id} group={group} />
          ))}
          {members.length > shownCount && (
            <Button
              variant="link"
              label={t('common.showMore')}
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </View>
      )
    );
  });
}

const styles = StyleSheet.create({ section: { gap: GAP } });
