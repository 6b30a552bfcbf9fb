import escapeHtml from 'escape-html';

import { renderTimelineSvg } from './renderTimelineSvg';
import { REPORT_CSS } from './reportStyles';
import type { Report, ReportDay, ReportSection, Timeline } from './types';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

function renderFootnote(text: string): string {
  return text === '' ? '' : `<p class="footnote">${escapeHtml(text)}</p>`;
}

function renderSection({ title, facts, footnote }: ReportSection): string {
  const rows = facts.map(
    ({ label, value, detail = '' }) =>
      `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}${renderFootnote(detail)}</td></tr>`,
  );
  return `<section class="summary facts">
<h2>${escapeHtml(title)}</h2><div><table>${rows.join('')}</table>${renderFootnote(footnote)}</div>
</section>`;
}

function renderTimeline(timeline: Timeline): string {
  const legend = [
    timeline.moodSeries === null ? '' : 'Mood: up is good, down is bad.',
    'Taller is heavier or more severe; unrated is drawn as mild.',
    timeline.rows.some((row) => row.kind === 'pill') ? 'Pill: half is late, full is missed.' : '',
  ];
  return `<section class="summary">
<h2>Timeline</h2>${renderTimelineSvg(timeline)}${renderFootnote(legend.join(' ').trim())}
</section>`;
}

function renderDay({ date, flow, dose, facts }: ReportDay, hasPillColumn: boolean): string {
  const doseCell =
    dose === null ? '' : `<p class="dose ${dose.status}">${escapeHtml(dose.text)}</p>`;
  const factLines = facts.map(
    ({ label, value }) =>
      `<p class="fact"><span>${escapeHtml(label)}</span>${escapeHtml(value)}</p>`,
  );
  const cells = [escapeHtml(flow), ...(hasPillColumn ? [doseCell] : []), factLines.join('')];
  return `<tr><th>${escapeHtml(date)}</th><td>${cells.join('</td><td>')}</td></tr>`;
}

function renderDailyLog(days: ReportDay[]): string {
  if (days.length === 0) return '';
  const hasPillColumn = days.some((day) => day.dose !== null);
  return `<section class="log">
<h2>Daily log</h2>
<table>
<thead><tr>
<th width="14%">Date</th>
<th width="13%">Flow</th>
${hasPillColumn ? '<th width="20%">Pill</th>' : ''}
<th>Logged</th>
</tr></thead>
<tbody>${days.map((day) => renderDay(day, hasPillColumn)).join('\n')}</tbody>
</table>
</section>`;
}

/** Returns a self-contained document, with the summary on its first page. */
export function renderReportHtml(report: Report): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(`${report.title}, ${report.dateRange}`)}</title>
<style>${REPORT_CSS}</style>
</head>
<body>
<header>
<h1>${escapeHtml(report.title)}</h1>
<p class="range">${escapeHtml(report.dateRange)}</p>
${renderFootnote(report.description)}
</header>
${report.sections.map(renderSection).join('\n')}
${renderTimeline(report.timeline)}
${renderDailyLog(report.days)}
</body>
</html>`;
}
