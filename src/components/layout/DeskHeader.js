import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COLORS,
  DESK_HEADER_HEIGHT,
  HEADER_GRADIENT,
  PAGE_PADDING,
} from '../../constants/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { useBadgeTotal, usePages } from '../../hooks/usePages.js';
import { usePlatform, useProject } from '../../store/context.js';
import { pushScreen } from '../../utils/navigate.js';
import { findScreen } from '../../utils/screenRegistry.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import { formatCountedLabel } from '../ui/CountBadge.js';
import IconButton from '../ui/IconButton.js';
import PageTabs from './PageTabs.js';
import Row from './Row.js';

// In a narrower window, the actions give their icons' space to the title.
const MIN_WIDTH_WITH_ICONS = 1100;

function RemindersButton() {
  const { t } = useTranslation();
  const count = useBadgeTotal([findScreen('Reminders')]);
  const Control = count > 0 ? Button : IconButton;
  return (
    <Control
      variant="header"
      icon="notifications-outline"
      label={String(count)}
      aria-label={formatCountedLabel(t('screens.Reminders'), count)}
      onPress={() => pushScreen('Reminders')}
    />
  );
}

/** One bar across a wide window. A `page` with siblings is titled by its sidebar entry, above their tabs. */
export default function DeskHeader({
  title,
  subtitle,
  actions,
  onBack,
  route,
  page,
}) {
  const { t } = useTranslation();
  const { Gradient } = usePlatform();
  const { top } = useSafeAreaInsets();
  const isCompact = useIsCompact(MIN_WIDTH_WITH_ICONS);
  const project = useProject();
  const pages = usePages().filter(screen => screen.page.group === page?.group);
  const hasTabs = pages.length > 1;
  return (
    <>
      <Gradient colors={HEADER_GRADIENT} style={{ paddingTop: top }}>
        <Row gap={8} style={styles.bar}>
          {onBack && (
            <IconButton
              variant="header"
              icon="arrow-back"
              label={t('common.back')}
              onPress={() => onBack()}
            />
          )}
          <View style={styles.texts}>
            <AppText variant="header" headingLevel={1} numberOfLines={1}>
              {hasTabs ? t(`desk.groups.${page.group}`) : title}
            </AppText>
            {/* The sidebar already names the project. */}
            {subtitle && subtitle !== project?.name ? (
              <AppText
                variant="detail"
                color={COLORS.onBrand}
                numberOfLines={1}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {actions.map(({ icon, ...action }) => (
            <Button
              key={action.label}
              variant="header"
              icon={isCompact ? undefined : icon}
              {...action}
            />
          ))}
          {route && <RemindersButton />}
        </Row>
      </Gradient>
      {hasTabs && <PageTabs pages={pages} selectedName={route.name} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: DESK_HEADER_HEIGHT, paddingHorizontal: PAGE_PADDING },
  texts: { flex: 1, minWidth: 100 },
});
