import type { ReactElement, ReactNode } from 'react';
import { useStored } from '../../state/hooks';
import { UndoOnOffer } from '../../ui/undo-bar';

function OfferingUndo({ children }: { readonly children: ReactNode }): ReactElement {
  return <UndoOnOffer value={useStored('undo')}>{children}</UndoOnOffer>;
}

interface Route {
  readonly route: { readonly name: string };
  readonly children: ReactElement;
}

/** Undo belongs to the open project, so the list and the settings do not show it. */
export const routeFrame = ({ route, children }: Route): ReactElement =>
  route.name.startsWith('project/') ? <OfferingUndo>{children}</OfferingUndo> : children;
