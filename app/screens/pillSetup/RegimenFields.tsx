import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlineMessage } from '@/components/InlineMessage';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/spacing';
import { MAX_PILL_NAME_LENGTH, type RegimenErrors, type RegimenInput } from '@/lib/pill/pillType';
import { BREAK_DAY_LABELS, KIND_LABELS } from '@/lib/pill/regimen';

const KIND_OPTIONS = (['combination', 'progestin_only'] as const).map((value) => ({
  value,
  label: KIND_LABELS[value],
}));

const BREAK_OPTIONS = (['placebo', 'pill_free', 'low_dose_estrogen'] as const).map((value) => ({
  value,
  label: BREAK_DAY_LABELS[value],
}));

interface RegimenFieldsProps {
  value: RegimenInput;
  errors: RegimenErrors;
  /** A catalog pill keeps its name and kind. */
  isCustom: boolean;
  onChange: (value: RegimenInput) => void;
}

export function RegimenFields({
  value,
  errors,
  isCustom,
  onChange,
}: RegimenFieldsProps): ReactElement {
  const hasBreak = Number(value.placeboDays) > 0;
  return (
    <>
      {isCustom && (
        <>
          <TextField
            label="Name (optional)"
            placeholder="My pill"
            value={value.name}
            maxLength={MAX_PILL_NAME_LENGTH}
            autoCapitalize="words"
            returnKeyType="done"
            onChangeText={(name) => onChange({ ...value, name })}
          />
          <AppText aria-hidden style={styles.label}>
            Type of pill
          </AppText>
          <SegmentedControl
            label="Type of pill"
            options={KIND_OPTIONS}
            value={value.kind}
            onChange={(kind) => onChange({ ...value, kind })}
          />
          <InlineMessage
            tone={errors.kind ? 'error' : 'info'}
            message={
              errors.kind ??
              'If your pack lists an estrogen, such as ethinyl estradiol, it’s a combination pill.'
            }
          />
        </>
      )}
      <View style={styles.dayCounts}>
        <View style={styles.dayCount}>
          <TextField
            label="Active days"
            value={value.activeDays}
            error={errors.activeDays}
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            onChangeText={(activeDays) => onChange({ ...value, activeDays })}
          />
        </View>
        <View style={styles.dayCount}>
          <TextField
            label="Placebo days"
            value={value.placeboDays}
            error={errors.placeboDays}
            inputMode="numeric"
            maxLength={2}
            selectTextOnFocus
            onChangeText={(placeboDays) => onChange({ ...value, placeboDays })}
          />
        </View>
      </View>
      {hasBreak && (
        <>
          <AppText aria-hidden style={styles.label}>
            On those days
          </AppText>
          <SegmentedControl
            label="On those days"
            options={BREAK_OPTIONS}
            value={value.breakType}
            onChange={(breakType) => onChange({ ...value, breakType })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: -6 },
  dayCounts: { flexDirection: 'row', gap: spacing.md },
  dayCount: { flex: 1 },
});
