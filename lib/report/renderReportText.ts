import type { Report, ReportDay, ReportFact, ReportSection } from './types';

/** Later lines of a value are indented, so that a note cannot be read as another day or field. */
function renderFact({ label, value, detail }: ReportFact): string {
  const text = detail === undefined ? value : `${value}\n${detail}`;
  return `  ${label}: ${text.replace(/\r\n?|\n/g, '\n    ')}`;
}

function renderSection({ title, facts, footnote }: ReportSection): string {
  const footnoteLines = footnote === '' ? [] : [`  ${footnote}`];
  return [title, ...facts.map(renderFact), ...footnoteLines].join('\n');
}

function renderDay({ date, flow, dose, facts }: ReportDay): string {
  return [
    date,
    ...(flow === '' ? [] : [`  ${flow}`]),
    ...(dose === null ? [] : [`  Pill ${dose.text}`]),
    ...facts.map(renderFact),
  ].join('\n');
}

export function renderReportText(report: Report): string {
  const paragraphs = [
    [report.title.toUpperCase(), report.dateRange, report.description].join('\n'),
    ...report.sections.map(renderSection),
    ...(report.days.length > 0 ? ['DAILY LOG'] : []),
    ...report.days.map(renderDay),
  ];
  return `${paragraphs.join('\n\n')}\n`;
}
