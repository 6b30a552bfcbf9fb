import escapeHtml from 'escape-html';

import { getDaysBetween } from '@/lib/dates/calendarDate';
import type { MoodSeries } from '@/lib/journal/moodSeries';
import { getDayCount } from '@/lib/journal/rangeSelection';

import { REPORT_COLORS } from './reportStyles';
import type { Timeline, TimelineRow } from './types';

// Lengths are in viewBox units, which are about one point on the page.
const WIDTH = 520;
const PLOT_LEFT = 114;
const PLOT_WIDTH = WIDTH - PLOT_LEFT;
const ROW_HEIGHT = 13;
const LOGGED_ROW_HEIGHT = 5;
const ROW_PITCH = 17;
const MOOD_HEIGHT = 32;
const AXIS_HEIGHT = 10;
const MIN_BAR_SIZE = 1;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

type GetColumn = (dayIndex: number, dayCount: number) => Pick<Box, 'x' | 'width'>;

function renderRect({ x, y, width, height }: Box, fill: string): string {
  const position = `x="${x.toFixed(2)}" y="${y.toFixed(2)}"`;
  return `<rect ${position} width="${width.toFixed(2)}" height="${height.toFixed(2)}" fill="${fill}"/>`;
}

function renderText(text: string, x: number, y: number, anchor = 'start'): string {
  return `<text x="${x.toFixed(2)}" y="${y}" text-anchor="${anchor}">${escapeHtml(text)}</text>`;
}

function renderTrack(label: string, y: number, height: number): string {
  const track = renderRect({ x: PLOT_LEFT, y, width: PLOT_WIDTH, height }, REPORT_COLORS.track);
  return renderText(label, 0, y + height / 2 + 3) + track;
}

function renderRow({ label, kind, marks }: TimelineRow, top: number, getColumn: GetColumn): string {
  const trackHeight = kind === 'logged' ? LOGGED_ROW_HEIGHT : ROW_HEIGHT;
  const trackTop = top + (ROW_HEIGHT - trackHeight) / 2;
  const bars = marks.map(({ dayIndex, strength }) => {
    const height = strength * trackHeight;
    const box = { ...getColumn(dayIndex, 1), y: trackTop + trackHeight - height, height };
    return renderRect(box, REPORT_COLORS[kind]);
  });
  return renderTrack(label, trackTop, trackHeight) + bars.join('');
}

function renderMood(timeline: Timeline, series: MoodSeries, getColumn: GetColumn): string {
  const axisY = MOOD_HEIGHT / 2;
  const bars = series.buckets.map(({ range, score }) => {
    if (score === null) return '';
    const dayIndex = getDaysBetween(timeline.range.startDate, range.startDate);
    const column = getColumn(dayIndex, getDayCount(range));
    const height = Math.max(MIN_BAR_SIZE, (Math.abs(score) / series.maxMagnitude) * axisY);
    if (score > 0)
      return renderRect({ ...column, y: axisY - height, height }, REPORT_COLORS.goodMood);
    const fill = score < 0 ? REPORT_COLORS.badMood : REPORT_COLORS.logged;
    return renderRect({ ...column, y: axisY, height }, fill);
  });
  const label = series.unit === 'day' ? 'Mood' : `Mood by ${series.unit}`;
  return renderTrack(label, 0, MOOD_HEIGHT) + bars.join('');
}

function renderTicks({ ticks }: Timeline, y: number, dayWidth: number): string {
  return ticks
    .map(({ dayIndex, label }, index) => {
      if (index === 0) return renderText(label, PLOT_LEFT, y);
      if (index === ticks.length - 1) return renderText(label, WIDTH, y, 'end');
      return renderText(label, PLOT_LEFT + (dayIndex + 0.5) * dayWidth, y, 'middle');
    })
    .join('');
}

export function renderTimelineSvg(timeline: Timeline): string {
  const { range, rows, moodSeries } = timeline;
  const dayWidth = PLOT_WIDTH / getDayCount(range);
  const getColumn: GetColumn = (dayIndex, dayCount) => {
    const pitch = dayWidth * dayCount;
    const gap = pitch > 4 ? 1 : 0;
    return {
      x: PLOT_LEFT + dayIndex * dayWidth + gap / 2,
      width: Math.max(MIN_BAR_SIZE, pitch - gap),
    };
  };

  const rowsTop = moodSeries === null ? 0 : MOOD_HEIGHT + ROW_PITCH - ROW_HEIGHT;
  const height = rowsTop + rows.length * ROW_PITCH + AXIS_HEIGHT;
  return [
    `<svg viewBox="0 0 ${WIDTH} ${height}" role="img" aria-label="Timeline" font-size="8.5" fill="${REPORT_COLORS.ink}">`,
    moodSeries === null ? '' : renderMood(timeline, moodSeries, getColumn),
    ...rows.map((row, index) => renderRow(row, rowsTop + index * ROW_PITCH, getColumn)),
    renderTicks(timeline, height - 3, dayWidth),
    '</svg>',
  ].join('');
}
