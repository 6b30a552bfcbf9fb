import { PREVIEW_URL } from './environment';

/** Metro builds the bundle on the first request, which would exceed a test's timeout. */
export default async function waitForBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1]?.replaceAll('&amp;', '&');
  const response = await fetch(`${PREVIEW_URL}${bundlePath}`);
  const body = await response.text();
  if (!response.ok) throw new Error(`Bundling failed with status ${response.status}: ${body}`);
}
