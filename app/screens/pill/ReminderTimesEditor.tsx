import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/DateTimeField';
import { IconButton } from '@/components/IconButton';
import { InlineMessage } from '@/components/InlineMessage';
import { RowGroup } from '@/components/RowGroup';
import { spacing } from '@/constants/spacing';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { ClockTime } from '@/lib/dates/calendarDate';
import { HOUR_MS } from '@/lib/dates/durations';
import { getInstant, getLocalTime } from '@/lib/dates/timeZone';
import { formatList, formatTimeZone } from '@/lib/format/text';
import { getMissThresholdMs } from '@/lib/pill/regimen';
import {
  listTimesAfterThreshold,
  MAX_REMINDER_COUNT,
  sortReminderTimes,
  suggestReminderTime,
} from '@/lib/pill/reminderTimes';
import type { PillType } from '@/lib/records/types';
import { selectTimeZone, selectToday } from '@/store/clock/selectors';
import { selectGuidanceTable } from '@/store/pill/selectors';

const LABELS = ['Pill time', 'Second reminder', 'Third reminder'];

interface ReminderTimesEditorProps {
  times: ClockTime[];
  pillType: PillType;
  /** The zone whose clock `times` are on. */
  scheduleTimeZone: string;
  onChange: (times: ClockTime[]) => void;
}

export function ReminderTimesEditor({
  times,
  pillType,
  scheduleTimeZone,
  onChange,
}: ReminderTimesEditorProps): ReactElement {
  const { formatTime } = useFormatters();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const thresholdMs = getMissThresholdMs(pillType, useAppSelector(selectGuidanceTable));
  const [duplicateTime, setDuplicateTime] = useState<ClockTime | null>(null);
  const lateTimes = listTimesAfterThreshold(times, thresholdMs);

  function changeTimes(newTimes: ClockTime[]): void {
    const duplicate = newTimes.find((time, index) => newTimes.indexOf(time) !== index);
    setDuplicateTime(duplicate ?? null);
    if (duplicate === undefined) onChange(sortReminderTimes(newTimes));
  }

  function getSubtitle(time: ClockTime): string | undefined {
    const localTime = getLocalTime(getInstant(today, time, scheduleTimeZone), timeZone);
    if (localTime !== time) {
      return `${formatTimeZone(scheduleTimeZone)} time, ${formatTime(localTime)} here`;
    }
    return time < (times[0] ?? time) ? 'The next day' : undefined;
  }

  return (
    <RowGroup>
      {times.map((time, index) => (
        <View key={LABELS[index]} style={styles.row}>
          <View style={styles.field}>
            <DateTimeField
              label={LABELS[index] ?? 'Reminder'}
              mode="time"
              value={time}
              subtitle={getSubtitle(time)}
              onChange={(newTime) =>
                changeTimes(times.map((oldTime) => (oldTime === time ? newTime : oldTime)))
              }
            />
          </View>
          {index > 0 && (
            <IconButton
              icon="close"
              size={20}
              label={`Remove the ${formatTime(time)} reminder`}
              onPress={() => changeTimes(times.filter((otherTime) => otherTime !== time))}
            />
          )}
        </View>
      ))}
      {duplicateTime !== null && (
        <InlineMessage message={`You already have a reminder at ${formatTime(duplicateTime)}.`} />
      )}
      {lateTimes.length > 0 && (
        <InlineMessage
          tone="warning"
          message={`This pill counts as missed ${thresholdMs / HOUR_MS} hours after your pill time. A reminder at ${formatList(lateTimes.map(formatTime))} comes too late to prevent that.`}
        />
      )}
      {times.length < MAX_REMINDER_COUNT && (
        <Button
          label="Add a reminder"
          icon="plus"
          variant="text"
          onPress={() => changeTimes([...times, suggestReminderTime(times)])}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  field: { flex: 1 },
});
