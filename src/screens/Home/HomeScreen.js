import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../components/layout/Row.js';
import Screen from '../../components/layout/Screen.js';
import { TILE_SECTIONS } from '../../constants/screens.js';
import { GAP } from '../../constants/theme.js';
import { useNow } from '../../hooks/useNow.js';
import { useContributions } from '../../hooks/useContributions.js';
import { openScreen } from '../../utils/navigate.js';
import { useMember, useProject } from '../../store/context.js';
import { formatWeekdayDate } from '../../utils/dates.js';
import { formatRoles } from '../../utils/roleNames.js';
import TileSection from './components/TileSection.js';

// A card that reads deferred records appears once they have loaded.
const renderContribution = ({ name, Component }) => (
  <Suspense key={name}>
    <Component />
  </Suspense>
);

export default function HomeScreen() {
  const { t } = useTranslation();
  const project = useProject();
  const roleNames = formatRoles(useMember().roles);
  return (
    <Screen
      overlapsHeader
      width="wide"
      title={project.name}
      subtitle={`${roleNames} · ${formatWeekdayDate(useNow(), project.timeZone)}`}
      actions={[
        {
          icon: 'add',
          label: t('screens.NewOrder'),
          onPress: () => openScreen('NewOrder'),
        },
        {
          icon: 'swap-horizontal',
          label: t('home.switchProject'),
          onPress: () => openScreen('Projects'),
        },
      ]}
    >
      <Row wraps gap={GAP}>
        {useContributions('counters').map(renderContribution)}
      </Row>
      {useContributions('homeCards').map(renderContribution)}
      {TILE_SECTIONS.map(section => (
        <TileSection key={section} section={section} />
      ))}
    </Screen>
  );
}
