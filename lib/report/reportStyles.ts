/** Each color is dark enough to survive a grayscale printer. */
export const REPORT_COLORS = {
  ink: '#1B2527',
  mutedInk: '#4F5D60',
  accent: '#1F5F5C',
  rule: '#C9D1D2',
  track: '#F1F4F4',
  flow: '#B23A48',
  pill: '#8A5200',
  symptom: '#3F4FA3',
  logged: '#8B9799',
  goodMood: '#1F7A74',
  badMood: '#B4532A',
} as const;

const { ink, mutedInk, accent, rule, pill } = REPORT_COLORS;

export const REPORT_CSS = `
:root { color-scheme: only light; }
* { box-sizing: border-box; }
body {
  margin: 0;
  color: ${ink};
  background: #FFFFFF;
  font: 10pt/1.35 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
}
header { padding-bottom: 7pt; border-bottom: 1.5pt solid ${accent}; }
h1 { margin: 0; color: ${accent}; font-size: 19pt; line-height: 1.2; }
h2 { margin: 0 0 3pt; color: ${accent}; font-size: 11pt; }
p { margin: 0; }
svg { display: block; width: 100%; height: auto; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
th, td { padding: 0; text-align: left; vertical-align: top; }
tr, .summary { page-break-inside: avoid; }
.range { margin: 1pt 0 2pt; font-size: 12pt; font-weight: 600; }
.footnote { margin-top: 2pt; color: ${mutedInk}; font-size: 8pt; }
.summary { padding: 7pt 0; }
.facts { display: flex; border-bottom: 0.5pt solid ${rule}; }
.facts h2 { flex: none; width: 22%; padding-right: 6pt; line-height: 13.5pt; }
.facts div { flex: 1; min-width: 0; }
.facts th { width: 27%; padding-right: 6pt; font-weight: 600; }
.facts td .footnote { margin: 0 0 2pt; }
.log { page-break-before: always; }
.log h2 { page-break-after: avoid; }
.log table { font-size: 9pt; }
.log th, .log td { padding: 3.5pt 8pt 3.5pt 0; border-bottom: 0.5pt solid ${rule}; }
.log thead th { border-bottom: 1pt solid ${ink}; }
.log tbody th { font-weight: 600; }
.log .dose::first-letter { text-transform: uppercase; }
.log .late, .log .missed { color: ${pill}; font-weight: 600; }
.fact { position: relative; padding-left: 30pt; white-space: pre-wrap; }
.fact span { position: absolute; left: 0; color: ${mutedInk}; }
`;
