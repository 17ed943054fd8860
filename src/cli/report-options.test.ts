import { commandLine } from '../../test/command-line';
import { LEVEL_RING } from '../../test/jobs';
import { LOGO } from '../../test/report-jobs';

const { run, fileOf } = commandLine();
const PNG = Buffer.from(LOGO.split(',')[1], 'base64');
const report = (...args) => run(['fit', '-', '--export', 'html', ...args], LEVEL_RING);

it('puts the details, the company and the logo on page one', () => {
  const names = ['client', 'instrument', 'coordinate-system', 'datum', 'checker', 'company', 'date'];
  const { stdout } = report(
    '--logo',
    fileOf('logo', PNG),
    ...names.flatMap((name) => [`--${name}`, `My ${name}`]),
  );
  const first = stdout.split('<article>')[1];
  expect([LOGO, ...names.map((name) => `>My ${name}<`)].filter((text) => !first.includes(text))).toEqual([]);
});

it.each([
  [[], false, true],
  [['--parts', '4'], true, true],
  [['--sections', 'SETOUT', '--without-sections', 'residuals,fit'], true, false],
])('with %j, has setting out: %s, and residuals: %s', (args, ...expected) => {
  const { stdout } = report(...args);
  expect(['Points to set out', 'Residuals in mm'].map((title) => stdout.includes(title))).toEqual(expected);
});

it.each([
  [() => ['--sections', 'photos'], /some of fit, /],
  [() => ['--logo', 'no-such-file.png'], /PNG or JPEG/],
  [() => ['--logo', fileOf('logo.png', '<svg/>')], /PNG or JPEG/],
  [() => ['--logo', fileOf('large.png', Buffer.concat([PNG], 200_001))], /at most 200 KB/],
])('refuses wrong call %#', (args, message) => {
  expect(report(...args())).toMatchObject({ status: 2, stdout: '', stderr: expect.stringMatching(message) });
});
