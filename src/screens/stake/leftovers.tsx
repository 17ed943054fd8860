import type { ReactElement } from 'react';
import type { Stakeout } from '../../analysis/staking/stakeout';
import { present } from '../../presentation/facts';
import { unbroken, type Format } from '../../presentation/format';
import { movedTicks, orphanedStakes } from '../../presentation/staking/stake-facts';
import { STAKE } from '../../presentation/words/staking';
import { deleteStakes } from '../../state/staking-actions';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';

export interface StakeProps {
  readonly stakeout: Stakeout;
  readonly format: Format;
}

/** Tells of ticks and check shots that no longer lie on a point, so that none is lost unseen. */
export function Leftovers({ stakeout, format }: StakeProps): ReactElement[] {
  const orphans = 'fit' in stakeout.layout && orphanedStakes(stakeout.project);
  return present([movedTicks(stakeout, format), orphans]).map(({ tone, title, detail, points }) => (
    <Banner key={title} tone={tone} title={title} detail={unbroken(detail)}>
      <Button kind="plain" label={STAKE.forget} onPress={() => deleteStakes(STAKE.forgot, points)} />
    </Banner>
  ));
}
