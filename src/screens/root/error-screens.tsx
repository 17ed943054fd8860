import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { CRASH, NO_SUCH_PAGE } from '../../presentation/words/shell';
import { DeadEnd } from '../shared/dead-end';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const leave = (): void => {
    router.replace('/');
    void retry();
  };
  return (
    <DeadEnd
      title={CRASH.title}
      detail={CRASH.detail(error.message)}
      wayOut={{ label: CRASH.wayOut, onPress: leave }}
    />
  );
}

export const NotFoundScreen = (): ReactElement => <DeadEnd {...NO_SUCH_PAGE} />;
