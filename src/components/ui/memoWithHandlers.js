import { memo, useLayoutEffect, useRef, useState } from 'react';

/**
 * Like `memo`, except that a new function in one of the props `handlerNames` does not
 * render `Component` again. It gets a constant function that calls the latest one.
 */
export function memoWithHandlers(Component, handlerNames) {
  const MemoizedComponent = memo(Component);
  return function WithConstantHandlers(props) {
    const latestProps = useRef(props);
    useLayoutEffect(() => {
      latestProps.current = props;
    });
    const [handlers] = useState(() =>
      Object.fromEntries(
        handlerNames.map(name => [
          name,
          (...handlerArguments) =>
            latestProps.current[name]?.(...handlerArguments),
        ]),
      ),
    );
    return <MemoizedComponent {...props} {...handlers} />;
  };
}
