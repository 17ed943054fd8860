import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { contentOf } from './results';

const PYTHON = '/usr/bin/python3';
const hasEzdxf = spawnSync(PYTHON, ['-c', 'import ezdxf']).status === 0;

export const describeWithEzdxf = hasEzdxf || process.env.CI ? describe : describe.skip;

/** The project's drawing as Debian's python3-ezdxf reads it, once it has passed the audit. */
export function drawingOf(project, options) {
  const folder = mkdtempSync(path.join(tmpdir(), 'dxf-'));
  writeFileSync(path.join(folder, 'a.dxf'), contentOf('dxf', project, options));
  const read = JSON.parse(
    execFileSync(PYTHON, ['test/read-dxf.py', path.join(folder, 'a.dxf')], { encoding: 'utf8' }),
  );
  rmSync(folder, { recursive: true });
  expect(read.findings).toEqual([]);
  return read;
}
