import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import ListRow from '../../components/lists/ListRow.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import TintedIcon from '../../components/ui/TintedIcon.js';
import { SETTINGS_GROUP, SIDEBAR_GROUPS } from '../../constants/screens.js';
import { GAP } from '../../constants/theme.js';
import { usePages } from '../../hooks/usePages.js';
import { useProject } from '../../store/context.js';
import { openScreen } from '../../utils/navigate.js';

const GROUPS = [...SIDEBAR_GROUPS, SETTINGS_GROUP].filter(
  ({ name }) => name !== 'home',
);

function GroupCard({ name, icon, pages }) {
  const { t } = useTranslation();
  const links = pages.map(screen => ({
    label: t(screen.page.labelKey ?? `screens.${screen.name}`),
    onPress: () => openScreen(screen.name),
  }));
  return (
    <Card style={styles.card}>
      {links.length === 1 ? (
        <ListRow
          icon={icon}
          title={links[0].label}
          onPress={links[0].onPress}
        />
      ) : (
        <>
          <Row gap={GAP}>
            <TintedIcon name={icon} />
            <AppText variant="strong" headingLevel={2}>
              {t(`desk.groups.${name}`)}
            </AppText>
          </Row>
          <View style={styles.links}>
            {links.map(link => (
              <Button key={link.label} variant="pill" {...link} />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

/** A phone's equivalent of the sidebar and its tabs. */
export default function MenuScreen() {
  const { t } = useTranslation();
  const allPages = usePages();
  return (
    <Screen title={t('screens.Menu')} subtitle={useProject().name}>
      {GROUPS.map(group => {
        const pages = allPages.filter(({ page }) => page.group === group.name);
        return (
          pages.length > 0 && (
            <GroupCard key={group.name} {...group} pages={pages} />
          )
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: GAP },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
