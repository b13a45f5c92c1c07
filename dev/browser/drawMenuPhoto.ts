import type { Browser } from 'playwright-core';
import type { UploadedFile } from './PreviewPage';

/** Prices by drink name, by section heading. */
type Menu = Record<string, Record<string, string>>;

const SAMPLE_MENU: Menu = {
  'WHITE WINE': {
    'Mosel Riesling Feinherb 2022': '$13',
    'Soave Classico 2023': '$12',
    'Clos Marelle Montlouis 2021': '$15',
  },
  'RED WINE': {
    'Old Vine Zinfandel 2019': '$14',
    'Barbaresco 2019': '$21',
    'Etna Rosso 2021': '$15',
    'Rioja Crianza 2020': '$11',
  },
  'DRAFT BEER': { 'Low Tide Harbor Light': '$8', 'Copper Kettle Amber Ale': '$7' },
};

function renderSection([heading, prices]: [string, Record<string, string>]): string {
  const rows = Object.entries(prices).map(([name, price]) => `<p>${name}<span>${price}</span></p>`);
  return `<h2>${heading}</h2>${rows.join('')}`;
}

export async function drawMenuPhoto(browser: Browser, menu = SAMPLE_MENU): Promise<UploadedFile> {
  const page = await browser.newPage({ viewport: { width: 1000, height: 1200 } });
  await page.setContent(`
    <style>
      body { margin: 60px 110px; font: 36px serif; color: #2a2020; background: #f3ead9; }
      h2 { margin-top: 60px; font-size: 40px; text-align: center; }
      span { float: right; }
    </style>
    ${Object.entries(menu).map(renderSection).join('')}
  `);
  const buffer = await page.screenshot();
  await page.close();
  return { name: 'menu.png', mimeType: 'image/png', buffer };
}
