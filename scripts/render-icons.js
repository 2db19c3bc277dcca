/** Renders the app icons and splash images in assets/ from assets/logo.svg. */

const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { findChromiumPath } = require('./chromium');

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE = 1024;
const RING_COLOR = '#A9D0FF';
// Keeps the logo inside the central circle, 66/108 of the width, that no Android mask clips.
const ADAPTIVE_ICON_SCALE = 0.66;

const IMAGES = [
  {
    fileName: 'icon.png',
    color: '#FFFFFF',
    ringColor: RING_COLOR,
    background: 'linear-gradient(#2474EA, #1256C2)',
  },
  {
    fileName: 'adaptive-icon.png',
    color: '#FFFFFF',
    ringColor: RING_COLOR,
    scale: ADAPTIVE_ICON_SCALE,
  },
  { fileName: 'monochrome-icon.png', color: '#000000', scale: ADAPTIVE_ICON_SCALE },
  { fileName: 'splash-light.png', color: '#1560D4' },
  { fileName: 'splash-dark.png', color: '#6DB0FF' },
];

function buildPage(logoSvg, { color, ringColor = color, background = 'none', scale = 1 }) {
  return `<!doctype html>
    <style>
      body { margin: 0; background: ${background}; }
      svg { display: block; color: ${color}; --ring-color: ${ringColor}; scale: ${scale}; }
    </style>
    ${logoSvg}`;
}

async function renderImages() {
  const logoSvg = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const image of IMAGES) {
      await page.setContent(buildPage(logoSvg, image));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, image.fileName),
        omitBackground: !image.background,
      });
    }
  } finally {
    await browser.close();
  }
}

renderImages();
