import { countToSetOut, layoutOf, layoutsOf, MAX_SET_OUT_POINTS } from '../../analysis/staking/stakeout';
import type { Subject } from '../../analysis/subject';
import type { Format } from '../format';
import { layoutTitle } from '../staking/stake-files';
import { notSurveyedTable } from '../tables/object-table';
import { divisionTable } from '../tables/point-tables';
import type { PartTable } from '../trades/trade-tables';
import { limitChecks, limitsTable } from './limits';

/** The tables of a report that no other CSV file holds. */
export const REPORT_FILES = {
  limits: { label: 'Limits as CSV', detail: 'Each of your limits, with what was measured and the result' },
  unsurveyed: { label: 'Not surveyed as CSV', detail: 'The scheduled places that have no shots' },
  division: { label: 'CSV', detail: 'For a spreadsheet' },
};

type ReportFile = keyof typeof REPORT_FILES;

export const isReportFile = (name: string): name is ReportFile => name in REPORT_FILES;

export function reportTables(name: ReportFile, subject: Subject, format: Format): PartTable[] {
  if (name === 'division') {
    const hasPoints =
      countToSetOut(subject) <= MAX_SET_OUT_POINTS && layoutOf(subject)?.setOut.points.length !== 0;
    // To offer the file, no ring of a long tunnel need be divided.
    return (hasPoints ? layoutsOf(subject) : []).map((layout) => ({
      part: layoutTitle(layout, subject),
      get table() {
        return divisionTable(layout, format);
      },
    }));
  }
  const table =
    name === 'limits' ? limitsTable(limitChecks(subject, format)) : notSurveyedTable(subject, format);
  return table.count > 0 ? [{ part: '', table }] : [];
}
