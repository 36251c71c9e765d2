// Draws the app's icons and splash mark into assets/images.
import { chromium } from '@playwright/test';

import { shoreLight, stoneTints } from '@/constants/artwork';
import { chromiumOptions } from '@/test/journeys/support/chromium';

const { sky, water, sand, shade, glint } = shoreLight.dawn;

// Centre, base, half the width and height of each stone, on a canvas of 100.
const stones = [
  [50, 80, 27, 19, stoneTints.mindfulness[0]],
  [52, 62, 21, 16, stoneTints.distress[0]],
  [48.5, 47, 15, 14, stoneTints.emotion[0]],
  [50.5, 34, 9, 12, stoneTints.interpersonal[0]],
] as const;

function cairn({ scale = 1, colour = '', gap = 0 }) {
  const paths = stones.map(([x, y, half, full, tint]) => {
    const height = full - gap;
    return `<path fill="${colour || tint}" d="M${x - half} ${y - height * 0.42}a${half} ${height * 0.58} 0 0 1 ${half * 2} 0a${half} ${height * 0.42} 0 0 1 ${-half * 2} 0Z"/>`;
  });
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -52)">${paths.join('')}</g>`;
}

const shore = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${shoreLight.day.sky[1]}"/><stop offset=".55" stop-color="${sky[1]}"/></linearGradient>
  <rect width="100" height="100" fill="url(#sky)"/><rect y="54" width="100" height="46" fill="${water}"/>
  <path d="M9 61h10M82 63h9" stroke="${glint}" stroke-width="1.4" stroke-linecap="round"/>
  <path d="M0 73c30-6 60 3 100-3v30H0Z" fill="${sand}"/>`;
const icon = `${shore}<ellipse cx="51" cy="78" rx="31" ry="4.5" fill="${shade}"/>${cairn({ scale: 1.05 })}`;

// Android crops an adaptive icon to its middle 61%.
const images = [
  ['icon', 1024, icon],
  ['adaptive-background', 1024, shore],
  ['adaptive-foreground', 1024, cairn({ scale: 0.72 })],
  ['adaptive-monochrome', 1024, cairn({ scale: 0.72, colour: 'white', gap: 3 })],
  ['notification', 96, cairn({ scale: 1.45, colour: 'white', gap: 3 })],
  ['splash', 1024, cairn({ scale: 1.2 })],
] as const;

async function draw() {
  const browser = await chromium.launch(chromiumOptions());
  for (const [name, size, shapes] of images) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${shapes}</svg>`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
