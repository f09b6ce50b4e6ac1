import { type ReactNode, memo, useLayoutEffect, useRef, useState } from 'react';

type Handler = (...values: unknown[]) => unknown;

/** Like `memo`, but a new `on…` function alone redraws nothing: the latest one is called. */
export function memoWithHandlers<Props extends object>(
  component: (props: Props) => ReactNode,
): (props: Props) => ReactNode {
  const Memoised = memo(component);
  return function WithHandlers(props) {
    const latest = useRef(props);
    const [handlers] = useState<Record<string, Handler>>({});
    useLayoutEffect(() => {
      latest.current = props;
    });

    const stable = { ...props } as Record<string, unknown>;
    for (const name of Object.keys(props)) {
      if (name.startsWith('on') && stable[name])
        stable[name] = handlers[name] ??= (...values) =>
          (latest.current as Record<string, Handler>)[name]?.(...values);
    }
    return <Memoised {...(stable as Props)} />;
  };
}
