import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { compute } from '../src/analysis/compute';
import { seededRandom } from '../src/math/random';
import { EXAMPLES } from '../src/presentation/examples';
import { setIncluded } from '../src/project/edit-points';
import { createProject } from '../src/project/project';
import { contentOf } from '../test/results';
import { asText, NOW, projectFromText, simulateRing, simulateTunnel, uncomputedFrom } from '../test/simulate';

function wordy() {
  const points = simulateRing(seededRandom(1), { count: 1500, sigma: 0.002 });
  const project = uncomputedFrom(asText(points, (i) => `WWW_SHELL_COURSE_タンク側板_${i}`));
  const details = {
    job: 'WM '.repeat(40),
    site: '東京'.repeat(60),
    surveyor: 'Иванов',
    notes: 'Wet.\n'.repeat(90),
  };
  const everyThird = project.survey.points.map(({ id }) => id).filter((id) => id % 3 === 0);
  return compute({ ...setIncluded(project, everyThird, false), name: 'W'.repeat(60), details }, NOW);
}

const JOBS = {
  ...Object.fromEntries(
    EXAMPLES.map(({ name, fill }) => [name, () => compute(fill(createProject('id', name, NOW)), NOW)]),
  ),
  'A long tunnel': () =>
    projectFromText(simulateTunnel(seededRandom(1), 200, 2).text, { name: 'North drive' }),
  'Long words': wordy,
};

/** Each page's text without its spaces, and how far across the paper each of its words starts. */
const pagesOf = (pdf) =>
  execFileSync('pdftotext', ['-bbox', pdf, '-'], { encoding: 'utf8', maxBuffer: Infinity })
    .split('<page ')
    .slice(1)
    .map((page) => {
      const words = [...page.matchAll(/xMin="([\d.]+)".*>(.*)<\/word>/g)].map(([, x, word]) => ({
        x: +x,
        word,
      }));
      return {
        words,
        text: words
          .map(({ word }) => word)
          .join('')
          .normalize('NFKC'),
      };
    });

for (const [job, makeProject] of Object.entries(JOBS)) {
  for (const paper of ['a4', 'letter']) {
    test(`${job} prints on ${paper} in WebKit as in Chromium`, async ({ page }) => {
      const project = makeProject();
      const [source, ofChromium, ofWebKit] = ['report.html', 'chromium.pdf', 'webkit.pdf'].map((name) =>
        test.info().outputPath(name),
      );
      const html = contentOf('html', project, { paper });
      writeFileSync(source, html);
      await page.setContent(html);
      await page.pdf({ path: ofChromium, preferCSSPageSize: true });
      execFileSync(
        'xvfb-run',
        ['-a', '/usr/bin/python3', 'scripts/print-in-webkit.py', source, ofWebKit, paper],
        { stdio: 'pipe' },
      );

      const planned = await page.locator('article').evaluateAll((articles) =>
        articles.map((article) => ({
          headings: [...article.querySelectorAll('table')].flatMap(({ tHead }) =>
            tHead.innerText.match(/\w+/g),
          ),
          columns: [...article.querySelectorAll('.row h3')].map((title) => ({
            word: title.innerText.split(' ')[0],
            across: (title.offsetLeft - article.offsetLeft) / article.offsetWidth,
          })),
        })),
      );
      const margin = { a4: 36, letter: 45 }[paper];
      for (const pages of [ofChromium, ofWebKit].map(pagesOf)) {
        expect(pages.length).toBe(planned.length);
        pages.forEach(({ text, words }, at) => {
          for (const wanted of [project.name, `Page ${at + 1} of ${pages.length}`, ...planned[at].headings])
            expect(text).toContain(wanted.replaceAll(' ', ''));
          for (const { word, across } of planned[at].columns) {
            const places = words
              .filter((each) => each.word.normalize('NFKC') === word)
              .map(({ x }) => (x - margin) / 522);
            expect(places).toContainEqual(expect.closeTo(across, 1.5));
          }
        });
      }
    });
  }
}
