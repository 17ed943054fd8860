import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';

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

/** Runs in the page. */
const planOf = (articles) =>
  articles.map((article) => ({
    headings: [...article.querySelectorAll('th')].flatMap(({ innerText }) => innerText.match(/\w+/g) ?? []),
    columns: [...article.querySelectorAll('.row h3')].map((title) => ({
      word: title.innerText.split(' ')[0],
      across: (title.offsetLeft - article.offsetLeft) / article.offsetWidth,
    })),
  }));

/** Prints in Chromium and in WebKit, expects the pages that were planned of both, and gives their number. */
export async function printed(page, html, { name, paper = 'a4' }) {
  const [source, ofChromium, ofWebKit] = ['report.html', 'chromium.pdf', 'webkit.pdf'].map((file) =>
    test.info().outputPath(file),
  );
  writeFileSync(source, html);
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  await page.pdf({ path: ofChromium, preferCSSPageSize: true });
  execFileSync(
    'xvfb-run',
    ['-a', '/usr/bin/python3', 'scripts/print-in-webkit.py', source, ofWebKit, paper],
    { stdio: 'pipe' },
  );

  const hidden = await page.locator('.summary').evaluate((box) => box.scrollHeight - box.clientHeight);
  expect(hidden, 'what page one has no room for').toBe(0);
  const planned = await page.locator('article').evaluateAll(planOf);
  const margin = { a4: 36, letter: 45 }[paper];
  for (const pages of [ofChromium, ofWebKit].map(pagesOf)) {
    expect(pages.length).toBe(planned.length);
    expect(pages[0].text.match(/signature/g)).toHaveLength(2);
    pages.forEach(({ text, words }, at) => {
      for (const wanted of [name, `Page ${at + 1} of ${pages.length}`, ...planned[at].headings])
        expect(text).toContain(wanted.replaceAll(' ', ''));
      for (const { word, across } of planned[at].columns) {
        const places = words
          .filter((each) => each.word.normalize('NFKC') === word)
          .map(({ x }) => (x - margin) / 522);
        expect(places).toContainEqual(expect.closeTo(across, 1.5));
      }
    });
  }
  return planned.length;
}
