import { memo, type ReactNode } from 'react';

interface Props {
  readonly isHeld: boolean;
  readonly children: ReactNode;
}

/** Goes on showing the children that it had, and catches up when it is let go. */
export const Held = memo(
  function Held({ children }: Props): ReactNode {
    return children;
  },
  (_, after) => after.isHeld,
);
