import { useState, type ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { RangePicker } from '@/app/screens/journal/RangePicker';
import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { InlineMessage } from '@/components/InlineMessage';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { categoryColors, tabColors } from '@/constants/colors';
import { ENTRY_CATEGORIES } from '@/constants/entryOptions';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  DEFAULT_RANGE_SELECTION,
  formatLoggedDays,
  resolveRange,
} from '@/lib/journal/rangeSelection';
import { findFirstRecordDate, listReportRecords } from '@/lib/report/listReportRecords';
import type { ReportOptions } from '@/lib/report/types';
import { selectJournalData } from '@/store/journal/selectors';
import { shareReport, type ReportFormat } from '@/store/journal/thunks';

const FORMAT_OPTIONS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'text', label: 'Text' },
] as const;

function describeSexOption({ includesSex, includesNotes }: ReportOptions): string {
  if (includesSex) return 'Shown in the daily log';
  return includesNotes ? 'Left out, unless a note mentions it' : 'Left out of the report';
}

export function ExportReportScreen({ route }: RootScreenProps<'ExportReport'>): ReactElement {
  const dispatch = useAppDispatch();
  const data = useAppSelector(selectJournalData);
  const [selection, setSelection] = useState(
    route.params?.rangeSelection ?? DEFAULT_RANGE_SELECTION,
  );
  const [includesNotes, setIncludesNotes] = useState(true);
  const [includesSex, setIncludesSex] = useState(false);
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [status, setStatus] = useState<'idle' | 'sharing' | 'empty' | 'failed'>('idle');

  const range = resolveRange(selection, data.today, findFirstRecordDate(data));
  const options = { range, includesNotes, includesSex };
  const { entries, doses } = listReportRecords(data, options);
  const isEmpty = entries.length === 0 && doses.length === 0;

  async function exportReport(): Promise<void> {
    if (isEmpty) return setStatus('empty');
    setStatus('sharing');
    try {
      await dispatch(shareReport(options, format));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Screen
      title="Export report"
      subtitle="A one-page summary, then your daily log"
      footer={
        <>
          {status === 'empty' && isEmpty && (
            <InlineMessage message="There’s nothing to report on these dates. Choose other dates, or log a day first." />
          )}
          {status === 'failed' && (
            <InlineMessage message="The report couldn’t be created. Check that your phone has free space, then try again." />
          )}
          <Button
            label={format === 'pdf' ? 'Share PDF' : 'Share text'}
            icon="export-variant"
            isBusy={status === 'sharing'}
            onPress={exportReport}
          />
        </>
      }
    >
      <SectionCard
        color={tabColors.journal}
        icon="calendar-range-outline"
        title="Dates"
        accessory={formatLoggedDays(entries.length, range)}
      >
        <RangePicker
          selection={selection}
          range={range}
          today={data.today}
          onChange={setSelection}
        />
      </SectionCard>
      <SectionCard color={tabColors.journal} icon="format-list-checks" title="Include">
        <RowGroup>
          <SwitchRow
            title="Notes"
            subtitle="Shared as you wrote them"
            icon={ENTRY_CATEGORIES.note.icon}
            iconColor={categoryColors.note}
            isOn={includesNotes}
            onChange={setIncludesNotes}
          />
          <SwitchRow
            title={ENTRY_CATEGORIES.sex.label}
            subtitle={describeSexOption(options)}
            icon={ENTRY_CATEGORIES.sex.icon}
            iconColor={categoryColors.sex}
            isOn={includesSex}
            onChange={setIncludesSex}
          />
        </RowGroup>
      </SectionCard>
      <SectionCard color={tabColors.journal} icon="file-document-outline" title="Format">
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          color={tabColors.journal}
          onChange={setFormat}
        />
      </SectionCard>
      <Footnote>
        Your cycle, pill, symptoms and mood are always included. The file is made on this phone and
        goes only where you send it.
      </Footnote>
    </Screen>
  );
}
