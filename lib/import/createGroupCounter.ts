import type { CountedGroup } from './types';

export interface GroupCounter<Reason> {
  /** `count` defaults to 1. */
  increment(reason: Reason, subject?: string, count?: number): void;
  listGroups(): CountedGroup<Reason>[];
}

export function createGroupCounter<Reason>(): GroupCounter<Reason> {
  const groups = new Map<Reason, { count: number; subjects: Set<string> }>();
  return {
    increment(reason, subject = '', count = 1) {
      if (count === 0) return;
      const group = groups.get(reason) ?? { count: 0, subjects: new Set<string>() };
      group.count += count;
      if (subject !== '') group.subjects.add(subject);
      groups.set(reason, group);
    },
    listGroups: () =>
      Array.from(groups, ([reason, { count, subjects }]) => ({
        reason,
        count,
        subjects: [...subjects],
      })),
  };
}
