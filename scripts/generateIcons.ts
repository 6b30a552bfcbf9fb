import { chromium } from '@playwright/test';

import { BRAND_MARK_SIZE, BRAND_MARKERS, PEARL_GRADIENT_STOPS } from '@/constants/brandMark';
import { colors } from '@/constants/colors';

import { findChromium } from './findChromium';

interface IconSpecification {
  fileName: string;
  sizePx: number;
  /** The share of the image's width that the mark takes. */
  markScale: number;
  isOpaque?: boolean;
  isMonochrome?: boolean;
}

// Android masks adaptive icons and the splash image to a circle of about 60% of their width.
const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.68, isOpaque: true },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: 0.5 },
  { fileName: 'adaptive-icon-monochrome.png', sizePx: 1024, markScale: 0.5, isMonochrome: true },
  { fileName: 'splash.png', sizePx: 1024, markScale: 0.66 },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 0.92, isMonochrome: true },
];

function renderIconHtml({ markScale, isOpaque, isMonochrome }: IconSpecification): string {
  const stops = PEARL_GRADIENT_STOPS.map(
    ({ offset, color }) => `<stop offset="${offset}" stop-color="${color}"/>`,
  );
  const circles = BRAND_MARKERS.map(({ centerX, centerY, radius, color }) => {
    const fill = isMonochrome ? 'white' : (color ?? 'url(#pearl)');
    return `<circle cx="${centerX}" cy="${centerY}" r="${radius}" fill="${fill}"/>`;
  });
  const background = isOpaque
    ? `linear-gradient(150deg, ${colors.brandGradientStart}, ${colors.background})`
    : 'transparent';
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg viewBox="0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}" style="width:${markScale * 100}vw">
      <radialGradient id="pearl" cx="35%" cy="30%" r="75%">${stops.join('')}</radialGradient>
      ${circles.join('')}
    </svg></body>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
    await page.setContent(renderIconHtml(icon));
    await page.screenshot({
      path: `assets/brand/${icon.fileName}`,
      omitBackground: !icon.isOpaque,
    });
  }
  await browser.close();
}

void main();
