import { useState, type ReactElement } from 'react';

import { SkipBreakDialog } from '@/app/screens/pill/SkipBreakDialog';
import { useFirstSkippableDose } from '@/app/screens/pill/useFirstSkippableDose';
import { Button } from '@/components/Button';
import { tabColors } from '@/constants/colors';
import type { ScheduledPack } from '@/lib/pill/types';

export function SkipBreakButton({ pack }: { pack: ScheduledPack }): ReactElement | null {
  const firstSkippableDose = useFirstSkippableDose(pack);
  const [isConfirming, setIsConfirming] = useState(false);
  if (firstSkippableDose === null) return null;

  return (
    <>
      <Button
        label="Skip the break"
        icon="skip-next-outline"
        variant="outlined"
        color={tabColors.pill}
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <SkipBreakDialog
        firstSkippedDose={firstSkippableDose}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
