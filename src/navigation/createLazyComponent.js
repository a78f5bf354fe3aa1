import { useEffect, useState } from 'react';
import PendingScreen from './PendingScreen.js';

/**
 * Wraps the default export of `load()`. Unlike React.lazy it renders at once when
 * `preload` has finished, and can be retried after a failed download.
 */
export function createLazyComponent(load) {
  let Loaded = null;
  const preloadComponent = async () => {
    Loaded ??= (await load()).default;
  };

  function LazyComponent(props) {
    const [outcome, setOutcome] = useState(null);
    const isMissing = !Loaded;
    useEffect(() => {
      if (isMissing && !outcome) {
        preloadComponent().then(
          () => setOutcome({}),
          error => setOutcome({ error }),
        );
      }
    }, [isMissing, outcome]);
    if (!isMissing) {
      return <Loaded {...props} />;
    }
    return props.route ? (
      <PendingScreen
        name={props.route.name}
        error={outcome?.error}
        onRetry={() => setOutcome(null)}
      />
    ) : null;
  }

  return Object.assign(LazyComponent, { preload: preloadComponent });
}
