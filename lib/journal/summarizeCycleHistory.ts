import type { CycleHistoryItem } from '@/lib/cycle/cycles';
import { getAverageLength, MIN_CYCLE_COUNT } from '@/lib/cycle/prediction';
import { formatCount } from '@/lib/format/text';

export interface CycleHistorySummary {
  headline: string;
  detail: string;
}

/** `history` is newest first. */
export function summarizeCycleHistory(history: CycleHistoryItem[]): CycleHistorySummary {
  const lengths = history.filter(({ usage }) => usage === 'counted').map(({ length }) => length);
  if (lengths.length < MIN_CYCLE_COUNT) {
    return {
      headline:
        history.length === 0
          ? 'No full cycle yet'
          : `${formatCount(history.length, 'cycle')} so far`,
      detail: `Each new period completes a cycle. Your average appears after ${MIN_CYCLE_COUNT} cycles.`,
    };
  }
  const averageLength = getAverageLength(lengths);
  const [shortest, longest] = [Math.min(...lengths), Math.max(...lengths)];
  const spread = shortest === longest ? '' : `, from ${shortest} to ${longest} days`;
  return {
    headline: `${averageLength} days on average`,
    detail: `Your estimate uses ${lengths.length} recent cycles. They average ${averageLength} days${spread}.`,
  };
}
