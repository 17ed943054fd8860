import type { ReactElement } from 'react';
import { NORTH_QUESTION } from '../../presentation/words/staking';
import { nameNorth } from '../../state/staking-actions';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';

/** Stands in for whatever would be mirrored if X were north. */
export const NorthQuestion = (): ReactElement => (
  <Banner {...NORTH_QUESTION}>
    <ButtonRow>
      {NORTH_QUESTION.answers.map(({ order, label }) => (
        <Button key={order} label={label} onPress={() => void nameNorth(order)} />
      ))}
    </ButtonRow>
  </Banner>
);
