// Regenerates every file in assets/.

const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { synthesizeCompletionSound } = require('./assets/completionSound');
const { IMAGES } = require('./assets/images');
const { getChromiumLaunchOptions } = require('./chromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

function writeAsset(fileName, content) {
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
  console.log(`${fileName}: ${content.length} bytes`);
}

async function renderPng(page, svg, size) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
  await page.evaluate('document.fonts.ready');
  return page.screenshot({ omitBackground: true });
}

async function generateAssets() {
  writeAsset('completion.wav', synthesizeCompletionSound());

  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { fileName, size, drawSvg } of IMAGES) {
      writeAsset(fileName, await renderPng(page, drawSvg(), size));
    }
  } finally {
    await browser.close();
  }
}

generateAssets();
