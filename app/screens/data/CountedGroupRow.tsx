import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { isCalendarDate } from '@/lib/dates/calendarDate';
import { formatNumber } from '@/lib/format/text';
import type { CountedGroup } from '@/lib/import/types';

import type { GroupText } from './importText';

const MAX_LISTED_SUBJECTS = 12;

interface CountedGroupRowProps {
  group: CountedGroup<string>;
  text: GroupText;
}

export function CountedGroupRow({ group, text }: CountedGroupRowProps): ReactElement {
  const { formatDate } = useFormatters();
  const listedSubjects = group.subjects
    .slice(0, MAX_LISTED_SUBJECTS)
    .map((subject) => (isCalendarDate(subject) ? formatDate(subject, 'shortWithYear') : subject));
  const unlistedCount = group.subjects.length - listedSubjects.length;
  if (unlistedCount > 0) listedSubjects.push(`${formatNumber(unlistedCount)} more`);
  const subtitle = [text.explanation, listedSubjects.join(' · ')].filter(Boolean).join('\n');

  return (
    <ListRow
      title={text.title}
      value={formatNumber(group.count)}
      subtitle={subtitle || undefined}
    />
  );
}
