import { readFileSync, statSync } from 'node:fs';
import type { Command } from 'commander';
import { REPORT_SECTION_NAMES } from '../presentation/report/sections';
import { JOB_LABELS } from '../presentation/words/export';
import { isLogo, MAX_LOGO_BYTES } from '../project/logo';
import type { JobDetails, Project } from '../project/project';
import type { Settings } from '../project/settings';
import { idList, oneOf, orRefuse } from './arguments';

type Ticks = Project['reportSections'];

export type ReportOptions = JobDetails &
  Pick<Settings, 'residualUnit' | 'angleUnit' | 'paper' | 'company' | 'logo'> &
  Record<'sections' | 'withoutSections', Ticks>;

function base64Of(file: string): string {
  try {
    const stats = statSync(file);
    return stats.isFile() && stats.size <= MAX_LOGO_BYTES ? readFileSync(file, 'base64') : '';
  } catch {
    return '';
  }
}

function logoFile(file: string): string {
  const data = base64Of(file);
  return orRefuse(
    ['png', 'jpeg'].map((type) => `data:image/${type};base64,${data}`).find(isLogo) ?? null,
    `a readable PNG or JPEG file of at most ${MAX_LOGO_BYTES / 1e3} KB`,
  );
}

const sectionNamed = (word: string): string =>
  orRefuse(
    REPORT_SECTION_NAMES.find((name) => name.toLowerCase() === word.toLowerCase()) ?? null,
    `some of ${REPORT_SECTION_NAMES.join(', ')}`,
  );

const ticks =
  (isTicked: boolean) =>
  (text: string, earlier: Ticks = {}): Ticks => ({
    ...earlier,
    ...Object.fromEntries(idList(text).map((word) => [sectionNamed(word), isTicked])),
  });

export function reportOptions(command: Command): Command {
  command
    .addOption(oneOf('--residual-unit <unit>', 'default: mm, or in with feet', ['mm', 'in']))
    .addOption(oneOf('--angle-unit <unit>', 'in text and reports (default: deg)', ['deg', 'gon']))
    .optionsGroup('Report:')
    .addOption(oneOf('--paper <size>', 'default: a4', ['a4', 'letter']))
    .option('--company <text>', 'at the head of each page')
    .option('--logo <file>', `a PNG or JPEG of at most ${MAX_LOGO_BYTES / 1e3} KB`, logoFile)
    .option('--sections <names>', `add some of ${REPORT_SECTION_NAMES.join(', ')}`, ticks(true))
    .option('--without-sections <names>', 'leave these out', ticks(false));
  for (const name of Object.keys(JOB_LABELS))
    command.option(`--${name.replace(/[A-Z]/g, '-$&').toLowerCase()} <text>`, 'on the first page');
  return command;
}
