import path from 'node:path';

import { createHistory } from '@/dev/demo/createHistory';
import { buildHistoryPillData, buildJournalData } from '@/dev/testing/buildJournalData';
import { buildPillType, NATAZIA, SLYND } from '@/dev/testing/buildPack';
import { createFormatters } from '@/lib/format/createFormatters';
import { resolveRange } from '@/lib/journal/rangeSelection';
import { buildReport } from '@/lib/report/buildReport';
import { addPageRule, getPageLayout } from '@/lib/report/pageLayout';
import { renderReportHtml } from '@/lib/report/renderReportHtml';

import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from '../support/environment';
import { expect, test } from '../support/test';

const CSS_PIXELS_PER_POINT = 96 / 72;
const NOTES = [
  'Emoji 🌸😴👩🏽‍⚕️ and accents: café, naïve',
  'First line\n\n  Third line, indented',
  'w'.repeat(2000),
  '<b>&amp; "bold"</b> <b>&',
  Array.from({ length: 90 }, (_, index) => `Line ${index + 1}`).join('\n'),
];

async function openReport(page, regionCode, dayCount, earlierPillTypes = []) {
  const clock = { now: DEFAULT_NOW, timeZone: DEFAULT_TIME_ZONE };
  const history = createHistory({ ...clock, dayCount: 183 });
  const firstNoteIndex = history.entries.length - NOTES.length;
  const entries = history.entries.map((entry, index) => ({
    ...entry,
    note: NOTES[index - firstNoteIndex] ?? entry.note,
  }));
  const packs = history.packs.map((pack, index) => ({
    ...pack,
    pillType: earlierPillTypes[index] ?? pack.pillType,
  }));
  const pillData = buildHistoryPillData({ ...history, packs });
  const data = buildJournalData({ ...clock, entries, pillData });
  const range = resolveRange({ kind: 'recent', dayCount }, data.today, null);
  const formatters = createFormatters({ regionCode, uses24HourClock: false, firstWeekday: 0 });
  const report = buildReport(data, { range, includesNotes: true, includesSex: false }, formatters);

  const layout = getPageLayout(regionCode);
  const toContentPixels = (points) =>
    Math.floor((points - 2 * layout.margin) * CSS_PIXELS_PER_POINT);
  await page.setViewportSize({
    width: toContentPixels(layout.width),
    height: toContentPixels(layout.height),
  });
  await page.emulateMedia({ media: 'print' });
  await page.setContent(addPageRule(renderReportHtml(report), layout));
}

for (const [regionCode, dayCount] of [
  ['US', 180],
  ['GB', 30],
]) {
  test(`the ${dayCount}-day summary fits the first page in ${regionCode}`, async ({ page }) => {
    await openReport(page, regionCode, dayCount);
    const filePath = path.join(__dirname, `../../screenshots/report-${dayCount}-days.pdf`);
    await page.pdf({ path: filePath, preferCSSPageSize: true });

    await expect(page.locator('.summary').last()).toBeInViewport({ ratio: 1 });
  });
}

test('a summary with four pill types fits the first page', async ({ page }) => {
  await openReport(page, 'US', 180, [buildPillType(), buildPillType(), SLYND, NATAZIA]);

  await expect(page.locator('.summary').last()).toBeInViewport({ ratio: 1 });
});

test('notes print as typed', async ({ page }) => {
  await openReport(page, 'GB', 30);

  const printedNotes = await page.locator('.fact', { hasText: /^Note/ }).allInnerTexts();

  expect(printedNotes.slice(-NOTES.length)).toEqual(NOTES.map((note) => `Note\n${note}`));
});

test('nothing is wider than the page', async ({ page }) => {
  await openReport(page, 'GB', 30);

  const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);

  expect(contentWidth).toBe(page.viewportSize().width);
});
