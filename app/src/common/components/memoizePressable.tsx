import { memo, type ReactNode } from "react";
import useLatestCallback from "use-latest-callback";

/** Like `memo`, but a new `onPress` causes no render. Paper's buttons are slow to render. */
export function memoizePressable<Props extends { onPress: () => void }>(
  Component: (props: Props) => ReactNode,
): (props: Props) => ReactNode {
  const MemoizedComponent = memo<Props>(Component);
  return function MemoizedPressable(props: Props): ReactNode {
    return <MemoizedComponent {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
