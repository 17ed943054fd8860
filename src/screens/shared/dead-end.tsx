import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { GATE } from '../../presentation/words/results';
import { Button, ButtonRow, type ButtonProps } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PAGE_PADDING } from '../../ui/page';
import { Screen } from '../../ui/screen';
import { goHome } from './routes';

interface Props {
  readonly title: string;
  readonly detail: string;
  readonly wayOut?: Pick<ButtonProps, 'label' | 'onPress'>;
}

const HOME = { label: GATE.toProjects, onPress: goHome };

/** Stands in for a screen that cannot be shown, and says where to go. */
export function DeadEnd({ title, detail, wayOut = HOME }: Props): ReactElement {
  return (
    <Screen title={GATE.app}>
      <ScrollView contentContainerStyle={PAGE_PADDING}>
        <EmptyState icon={CircleAlert} title={title} detail={detail} />
        <ButtonRow>
          <Button kind="filled" {...wayOut} />
        </ButtonRow>
      </ScrollView>
    </Screen>
  );
}
