import type { ReactElement } from 'react';

import { FIRST_PACK_BACKUP_TEXT } from '@/app/screens/guidance/helpTopics';
import { RefillSection } from '@/app/screens/pill/RefillSection';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { colors, tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { formatList } from '@/lib/format/text';
import { describeRegimen } from '@/lib/pill/regimen';
import type { PillType } from '@/lib/records/types';

import type { SetupStepProps } from './setupDraft';

export function RefillStep({
  draft,
  pillType,
  onChange,
  onContinue,
}: SetupStepProps & { pillType: PillType }): ReactElement {
  const { formatDate, formatTime } = useFormatters();
  return (
    <Screen
      title="Almost done"
      subtitle="Step 4 of 4"
      footer={<Button label="Save pack" icon="check" onPress={onContinue} />}
    >
      <Banner
        icon="shield-half-full"
        color={colors.warning}
        title="New to this pill, or back after time off?"
        message={FIRST_PACK_BACKUP_TEXT}
      />
      <RefillSection settings={draft} minimumPacksOnHand={1} onChange={onChange} />
      <SectionCard color={tabColors.pill} icon="clipboard-check-outline" title="Your plan">
        <RowGroup>
          <ListRow icon="pill" title={pillType.name} subtitle={describeRegimen(pillType)} />
          <ListRow
            icon="bell-outline"
            title={formatList(draft.reminderTimes.map(formatTime))}
            subtitle={`First pill on ${formatDate(draft.startDate, 'full')}`}
          />
        </RowGroup>
      </SectionCard>
    </Screen>
  );
}
