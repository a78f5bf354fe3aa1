import { Suspense } from 'react';

/** Gives `Component` the `badgeCount` of the hook `useCount(props)`, which is 0 while its records are loading. */
export function withBadgeCount(Component, useCount) {
  function CountedComponent(props) {
    return <Component {...props} badgeCount={useCount(props)} />;
  }
  return function BadgedComponent(props) {
    return (
      <Suspense fallback={<Component {...props} badgeCount={0} />}>
        <CountedComponent {...props} />
      </Suspense>
    );
  };
}
