import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { tabColors } from '@/constants/colors';

interface InsufficientDataNoticeProps {
  title: string;
  /** Says what to log so that the chart or list appears. */
  message: string;
}

export function InsufficientDataNotice({
  title,
  message,
}: InsufficientDataNoticeProps): ReactElement {
  return (
    <ListRow icon="sprout-outline" iconColor={tabColors.journal} title={title} subtitle={message} />
  );
}
