import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Row from '../components/layout/Row.js';
import AppText from '../components/ui/AppText.js';
import BrandMark from '../components/ui/BrandMark.js';
import Button from '../components/ui/Button.js';
import Icon from '../components/ui/Icon.js';
import Touchable from '../components/ui/Touchable.js';
import { SIDEBAR_GROUPS } from '../constants/screens.js';
import {
  COLORS,
  DESK_HEADER_HEIGHT,
  PAGE_PADDING,
} from '../constants/theme.js';
import { usePages } from '../hooks/usePages.js';
import { useMember, useProject } from '../store/context.js';
import { pushScreen } from '../utils/navigate.js';
import { joinParts } from '../utils/text.js';
import SearchButton from './SearchButton.js';
import SidebarItem from './SidebarItem.js';
import { useActiveGroup } from './useActiveGroup.js';

/** `onLeave` moves the keyboard focus to the screen. */
export default function Sidebar({ onLeave }) {
  const { t } = useTranslation();
  const project = useProject();
  const member = useMember();
  const allPages = usePages();
  const activeGroup = useActiveGroup();
  const [isSkipFocused, setIsSkipFocused] = useState(false);

  function openPage(name) {
    onLeave();
    pushScreen(name);
  }

  function renderGroup({ name, ...itemProps }) {
    const pages = allPages.filter(({ page }) => page.group === name);
    return (
      pages.length > 0 && (
        <SidebarItem
          key={pages.map(page => page.name).join()}
          label={t(`desk.groups.${name}`)}
          pages={pages}
          isActive={name === activeGroup}
          onPress={() => openPage(pages[0].name)}
          {...itemProps}
        />
      )
    );
  }

  return (
    <View role="navigation" style={styles.sidebar}>
      <Button
        label={t('desk.skipToContent')}
        onPress={onLeave}
        onFocus={() => setIsSkipFocused(true)}
        onBlur={() => setIsSkipFocused(false)}
        style={[styles.skipButton, !isSkipFocused && styles.offScreen]}
      />
      <Touchable
        aria-label={joinParts(project.name, t('home.switchProject'))}
        onPress={() => openPage('Projects')}
        style={styles.project}
      >
        <BrandMark size={36} />
        <View style={styles.fill}>
          <AppText variant="strong" numberOfLines={2}>
            {project.name}
          </AppText>
          <AppText variant="caption">{t('app.name')}</AppText>
        </View>
        <Icon name="chevron-down" size={16} color={COLORS.detail} />
      </Touchable>
      <SearchButton />
      <ScrollView contentContainerStyle={styles.items}>
        {SIDEBAR_GROUPS.map(renderGroup)}
      </ScrollView>
      <Row gap={0} style={styles.items}>
        {renderGroup({
          name: 'profile',
          icon: 'person-circle',
          text: member.name,
          label: joinParts(member.name, t('desk.groups.profile')),
          style: styles.fill,
        })}
        {renderGroup({ name: 'settings', icon: 'settings', text: null })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: 224,
    borderRightWidth: 1,
    borderRightColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  project: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: DESK_HEADER_HEIGHT,
    paddingLeft: PAGE_PADDING,
    paddingRight: 10,
    paddingVertical: 6,
  },
  fill: { flex: 1 },
  skipButton: { position: 'absolute', top: 5, left: 8, right: 8, zIndex: 1 },
  offScreen: { top: -100 },
  items: { padding: 8 },
});
