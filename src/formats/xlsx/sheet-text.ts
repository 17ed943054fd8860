import type { Steps } from '../../math/steps';
import { WorkbookFault, type Archive } from './archive';
import { cellText, SHORT_NUMBER } from './cell-text';
import { CELL_OR_ROW, readCells, type CellHandlers } from './sheet-cells';

/** The gaps before and between cells count too. */
const MOST_CELLS = 5_000_000;
const MOST_CHARACTERS = 32_000_000;

/** A sheet as lines of cells between tabs, as stored and not as displayed. Each line has the number of its row. */
export function* sheetText(archive: Archive, path: string, strings: readonly string[]): Steps<string> {
  // Text that grows by `+=` takes many times its size in memory, so lines are joined after each stretch.
  const pieces: string[] = [];
  const lines: string[] = [];
  let line = '';
  let [row, column, tabs, cells, characters] = [0, -1, 0, 0, 0];

  function write(mark: string, times: number, field: string): void {
    if ((cells += times) > MOST_CELLS || (characters += field.length) > MOST_CHARACTERS)
      throw new WorkbookFault('workbookTooLarge');
    line += (times === 1 ? mark : times === 0 ? '' : mark.repeat(times)) + field;
  }

  const handlers: CellHandlers = {
    row(number) {
      const next = +(number ?? row + 1);
      if (!(next > row)) throw new WorkbookFault('damaged');
      write('\n', next - (row || 1), '');
      lines.push(line);
      line = '';
      row = next;
      column = -1;
      tabs = 0;
    },
    cell(stated, attributes, stored, following) {
      const next = stated ?? column + 1;
      if (next <= column) throw new WorkbookFault('damaged');
      column = next;
      const isAsTyped = attributes === '' && stored !== undefined && stored.length <= SHORT_NUMBER;
      const field = isAsTyped ? stored : cellText(attributes, stored, following, strings);
      if (field === '') return;
      write('\t', column - tabs, field);
      tabs = column;
    },
  };

  let stretch = '';
  for (stretch of archive.stretchesOf(path, CELL_OR_ROW)) {
    readCells(stretch, handlers);
    pieces.push(lines.splice(0).join(''));
    yield;
  }
  if (!stretch.trimEnd().endsWith('worksheet>')) throw new WorkbookFault('damaged');
  return pieces.concat(line, '\n').join('');
}
