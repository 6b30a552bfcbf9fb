import type { BannerProps } from '@/components/Banner';

import { usePackNotices } from './usePackNotices';
import { useShiftNotice } from './useShiftNotice';
import { useTimingNotices } from './useTimingNotices';

/** Most urgent first. */
export function usePillNotices(): BannerProps[] {
  return [...useTimingNotices(), ...usePackNotices(), useShiftNotice()].filter(
    (notice) => notice !== null,
  );
}
