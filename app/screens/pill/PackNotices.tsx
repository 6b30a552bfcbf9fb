import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';

import { usePackNotices } from './usePackNotices';
import { useTimingNotices } from './useTimingNotices';

/** Today has room for one notice; the Pill tab shows them all. */
export function PackNotices(): ReactElement {
  const notices = [...useTimingNotices(), ...usePackNotices()];
  return <>{notices.map((notice) => notice && <Banner key={notice.title} {...notice} />)}</>;
}
