import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { InlineMessage } from '@/components/InlineMessage';
import { NumberedStep } from '@/components/NumberedStep';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { MissedPillAdvice } from '@/lib/guidance/advice';
import { describeAdvice, MEDICAL_DISCLAIMER } from '@/lib/guidance/describeAdvice';
import { selectNow, selectTimeZone } from '@/store/clock/selectors';
import { selectGuidanceTable } from '@/store/pill/selectors';

import { BackupDays } from './BackupDays';
import { SkipBreakButton } from './SkipBreakButton';

interface AdviceSectionsProps {
  advice: MissedPillAdvice;
  /** Shown under the steps, where the screen has no footer for them. */
  actions?: ReactNode;
}

export function AdviceSections({ advice, actions }: AdviceSectionsProps): ReactElement {
  const formatters = useFormatters();
  const table = useAppSelector(selectGuidanceTable);
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);
  const text = describeAdvice(advice, { table, formatters, now, timeZone });
  const { doseToTake, backup, breakToSkip } = advice;

  return (
    <>
      <SectionCard color={doseToTake ? colors.error : colors.primary} style={styles.summary}>
        <AppText variant="caption" color={colors.secondaryText}>
          {text.subject}
        </AppText>
        <AppText role="heading" variant="title">
          {text.headline}
        </AppText>
        <AppText color={colors.secondaryText}>
          {doseToTake
            ? 'Here’s what to do next.'
            : 'You’re taking your pills again. Here’s what’s left.'}
        </AppText>
      </SectionCard>
      <SectionCard color={tabColors.pill} icon="format-list-numbered" title="What to do">
        {text.steps.map(({ title, detail }, index) => (
          <NumberedStep
            key={title}
            number={index + 1}
            text={title}
            detail={detail}
            color={tabColors.pill}
          />
        ))}
        {text.leafletNote !== null && <InlineMessage tone="info" message={text.leafletNote} />}
        {breakToSkip && <SkipBreakButton pack={breakToSkip.pack} />}
        {actions}
        <AppText variant="caption" color={colors.secondaryText}>
          {MEDICAL_DISCLAIMER}
        </AppText>
      </SectionCard>
      {backup && (
        <SectionCard color={colors.warning} icon="shield-half-full" title="Backup">
          <AppText variant="headingLarge">
            {`Through ${formatters.formatDate(backup.untilDate, 'full')}`}
          </AppText>
          <BackupDays untilDate={backup.untilDate} />
          {text.backupNotes.map((note) => (
            <InlineMessage key={note} tone="info" message={note} />
          ))}
        </SectionCard>
      )}
      {text.emergencyContraception && (
        <Banner
          icon="medical-bag"
          color={tabColors.journal}
          title={text.emergencyContraception.title}
          message={text.emergencyContraception.detail}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2 } });
