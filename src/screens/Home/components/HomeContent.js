import { isManager } from '@estatecrew/domain/core/roles.js';
import { memo, Suspense } from 'react';
import DeferredContent from '../../../components/layout/DeferredContent.js';
import { CounterGrid } from '../../../components/ui/Counter.js';
import { useContributions } from '../../../hooks/useContributions.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { useMember } from '../../../store/context.js';
import DeskColumns from './DeskColumns.js';
import WorkAreasCard from './WorkAreasCard.js';

// The `position` of the tiles among the cards. A manager has every role's cards, so theirs come sooner.
const TILE_POSITIONS = { manager: 22, staff: 60 };

// A card that reads deferred records appears once they have loaded.
const renderContribution = ({ name, Component }) => (
  <Suspense key={name}>
    <Component />
  </Suspense>
);

function HomeContent() {
  const cards = useContributions('homeCards');
  const tilePosition =
    TILE_POSITIONS[isManager(useMember()) ? 'manager' : 'staff'];
  const upperCards = cards.filter(
    ({ position = 0 }) => position < tilePosition,
  );
  return (
    <>
      <CounterGrid>
        {useContributions('counters').map(renderContribution)}
      </CounterGrid>
      {useIsWide() ? (
        <DeskColumns cards={cards} renderCard={renderContribution} />
      ) : (
        <>
          {upperCards.map(renderContribution)}
          <WorkAreasCard />
          <DeferredContent>
            {cards.slice(upperCards.length).map(renderContribution)}
          </DeferredContent>
        </>
      )}
    </>
  );
}

export default memo(HomeContent);
