import type { ReactElement } from 'react';
import { DeadEnd } from '../shared/dead-end';

export function NotFoundScreen(): ReactElement {
  return <DeadEnd title="There is no such page" detail="The link may be incomplete." />;
}
