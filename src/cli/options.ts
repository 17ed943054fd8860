import type { FitOptions } from '../fitting/fit';
import type { ExportKind } from '../formats/writing/exports';
import type { Kind } from '../project/kinds';
import type { LevelList } from '../project/levels';
import type { Grouping } from '../project/project';
import type { Settings } from '../project/settings';
import type { DesignOptions } from './design';
import type { EarlierOptions } from './earlier';
import type { ReadingOptions } from './reading-options';
import type { ReportOptions } from './report-options';
import type { GivenPosition, StakingOptions } from './staking';
import type { TradeOptions } from './trade-options';

/** What any command may be given. */
export type Options = Partial<
  ReadingOptions &
    ReportOptions &
    TradeOptions &
    StakingOptions &
    EarlierOptions &
    DesignOptions &
    Pick<FitOptions, 'method' | 'plane'> &
    Pick<Settings, 'decimals'> &
    Record<'flip' | 'clockwise' | 'straddle' | 'cylinder' | 'cone' | 'sphere' | 'ids', boolean> &
    Record<'offset' | 'radius2' | 'parts' | 'start' | 'firstNumber', number> &
    Record<'radius' | 'accuracy' | 'targetOffset' | 'normalOffset' | 'threshold', number> &
    Record<'designRadius' | `${'radial' | 'plane' | 'lean' | 'axis' | 'position'}Tolerance`, number> &
    Record<
      'project' | 'designAxis' | 'schedule' | 'ring' | 'only' | 'startFrom' | 'prefix' | 'date',
      string
    > &
    Record<'exclude' | 'keep' | 'code', string[]> & {
      designCenter: GivenPosition;
      diameter: number;
      elevationUnit: LevelList['elevationUnit'];
      kind: Kind | 'auto';
      rings: Grouping['rule'];
      export: ExportKind;
      separator: Settings['exportSeparator'];
    }
>;
