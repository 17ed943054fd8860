import type { ReactElement } from 'react';
import { NO_SUCH_PAGE } from '../../presentation/words/shell';
import { DeadEnd } from '../shared/dead-end';

export function NotFoundScreen(): ReactElement {
  return <DeadEnd {...NO_SUCH_PAGE} />;
}
