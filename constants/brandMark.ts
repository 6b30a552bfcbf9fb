import { colors, tabColors } from './colors';

export const BRAND_MARK_SIZE = 100;

const MARKER_COUNT = 10;
const RING_RADIUS = 39;
const TODAY_INDEX = 1;
const UNTAKEN_INDEXES = [2, 3, 4, 5, 6];

export interface BrandMarker {
  centerX: number;
  centerY: number;
  radius: number;
  /** Null for a marker that is drawn with the pearl gradient. */
  color: string | null;
}

function getMarkerColor(markerIndex: number): string | null {
  if (markerIndex === TODAY_INDEX) return tabColors.today;
  return UNTAKEN_INDEXES.includes(markerIndex) ? null : colors.primary;
}

/** A ring of pearls with today's in gold, in a square of `BRAND_MARK_SIZE`. */
export const BRAND_MARKERS: BrandMarker[] = Array.from({ length: MARKER_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / MARKER_COUNT;
  return {
    centerX: BRAND_MARK_SIZE / 2 + RING_RADIUS * Math.sin(angle),
    centerY: BRAND_MARK_SIZE / 2 - RING_RADIUS * Math.cos(angle),
    radius: index === TODAY_INDEX ? 12.5 : 8,
    color: getMarkerColor(index),
  };
});

export const PEARL_GRADIENT_STOPS = [
  { offset: 0, color: colors.pearlHighlight },
  { offset: 0.45, color: colors.text },
  { offset: 1, color: colors.pearlShade },
];
