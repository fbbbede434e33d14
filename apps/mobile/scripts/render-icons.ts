// Writes assets/logo.svg and the icon and splash PNGs from the geometry that the app draws.
import { chromium } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { CHROMIUM_OPTIONS } from '../e2e/chromium-options';
import { createLogoSvg } from '../src/ui/logo-geometry';
import { PALETTES } from '../src/ui/tokens';

const { brand, 'brand-foreground': brandForeground } = PALETTES.light;
const IMAGE_SIZE_PX = 1024;

// Android masks an adaptive icon to a circle of 61 % of its size.
const IMAGES = [
  { path: 'assets/icon.png', background: brand, logoWidthPct: 60 },
  { path: 'assets/adaptive-icon.png', background: 'transparent', logoWidthPct: 42 },
  { path: 'assets/splash-icon.png', background: 'transparent', logoWidthPct: 92 },
];

async function renderIcons(): Promise<void> {
  writeFileSync('assets/logo.svg', `${createLogoSvg(brand)}\n`);
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const { path, background, logoWidthPct } of IMAGES) {
    await page.setContent(
      `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="width: ${logoWidthPct}%; margin-top: 3%">${createLogoSvg(brandForeground)}</div>
      </body>`,
    );
    await page.screenshot({ path, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void renderIcons();
