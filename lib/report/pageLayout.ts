/** In points, at 72 to the inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

const MARGIN = 40;
const LETTER: PageLayout = { width: 612, height: 792, margin: MARGIN };
const A4: PageLayout = { width: 595, height: 842, margin: MARGIN };

/** The regions that print on US Letter. */
const LETTER_REGIONS = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getPageLayout(regionCode: string): PageLayout {
  return LETTER_REGIONS.has(regionCode) ? LETTER : A4;
}

/** Adds a CSS `@page` rule to `html`, for the Chromium print engine. */
export function addPageRule(html: string, { width, height, margin }: PageLayout): string {
  const rule = `@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
