// Draws every icon from one design: node scripts/make-icons.js
const { chromium } = require('@playwright/test');
const { findChromium } = require('./chromium');

const BLUE = '<rect width="100" height="100" fill="#0055CC"/>';
const shots = [20, 85, 160, 215, 300].map(
  (degrees) => `<circle cx="30" r="5.2" transform="rotate(${degrees})" fill="#fff" stroke="none"/>`,
);
const mark = (size) =>
  `<g transform="translate(50 50) scale(${size})" fill="none" stroke="#fff" stroke-width="3.2" stroke-linecap="round"><circle r="30"/><path d="M-9 0h18M0 -9v18"/>${shots.join('')}</g>`;

const ICONS = [
  ['assets/icon.png', 1024, BLUE + mark(1)],
  ['assets/icon-foreground.png', 1024, mark(0.72)],
  ['assets/splash.png', 512, `<circle cx="50" cy="50" r="50" fill="#0055CC"/>${mark(1)}`],
  ['public/icon-192.png', 192, BLUE + mark(1)],
  ['public/icon-512.png', 512, BLUE + mark(1)],
];

(async () => {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const [path, size, drawing] of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
})();
