import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { DeadEnd } from '../shared/dead-end';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const leave = (): void => {
    router.replace('/');
    void retry();
  };
  return (
    <DeadEnd
      title="This screen stopped working"
      detail={`Your projects are not affected. If you report the fault, quote: ${error.message}`}
      wayOut={{ label: 'Go to projects', onPress: leave }}
    />
  );
}
