import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { colors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/lib/format/text';
import { MEDICAL_DISCLAIMER } from '@/lib/guidance/describeAdvice';
import { selectMissedPillAdvice } from '@/store/pill/selectors';

export function MissedPillBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const advice = useAppSelector(selectMissedPillAdvice);
  if (advice === null) return null;

  const { missedDoses, doseToTake, backup } = advice;
  const missedPills = missedDoses.length === 1 ? 'a pill' : formatCount(missedDoses.length, 'pill');
  const backupText = backup && `Use backup through ${formatDate(backup.untilDate, 'medium')}`;
  const openGuidance = (): void => navigation.navigate('Guidance');

  if (doseToTake !== null) {
    return (
      <Banner
        icon="alert-circle-outline"
        color={colors.error}
        title={`You missed ${missedPills}. Here’s what to do.`}
        message={backupText ? `${backupText}. ${MEDICAL_DISCLAIMER}` : MEDICAL_DISCLAIMER}
        onPress={openGuidance}
      />
    );
  }
  return (
    <Banner
      icon={backup ? 'shield-half-full' : 'skip-next-outline'}
      color={colors.warning}
      title={backupText ?? 'Skip this pack’s break'}
      message={`You missed ${missedPills}. ${MEDICAL_DISCLAIMER}`}
      onPress={openGuidance}
    />
  );
}
