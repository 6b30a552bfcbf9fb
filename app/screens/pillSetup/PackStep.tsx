import { useRef, useState, type ReactElement } from 'react';

import { isPackStartComplete, StartDateFields } from '@/app/screens/pill/StartDateFields';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { ListRow } from '@/components/ListRow';
import { Screen, type ScreenScrollRef } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { tabColors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { addDays } from '@/lib/dates/calendarDate';
import { createPillType, getRegimenErrors } from '@/lib/pill/pillType';
import { describeRegimen, KIND_LABELS } from '@/lib/pill/regimen';
import { selectToday } from '@/store/clock/selectors';
import { selectCurrentPack } from '@/store/pill/selectors';

import { RegimenFields } from './RegimenFields';
import type { SetupStepProps } from './setupDraft';

const MAX_PAST_DAYS = 365;
const MAX_FUTURE_DAYS = 90;

export function PackStep({ draft, onChange, onContinue }: SetupStepProps): ReactElement {
  const today = useAppSelector(selectToday);
  const currentPack = useAppSelector(selectCurrentPack);
  const scrollRef = useRef<ScreenScrollRef>(null);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { product, regimen } = draft;
  const pillType = createPillType(product, regimen);
  const hasUnusualBreak =
    pillType?.kind === 'progestin_only' && pillType.placeboDays > (product?.placeboDays ?? 0);

  function submitStep(): void {
    setHasSubmitted(true);
    if (pillType === null) scrollRef.current?.scrollTo({ y: 0 });
    else if (!isPackStartComplete(draft, today)) scrollRef.current?.scrollToEnd();
    else onContinue();
  }

  return (
    <Screen
      title="Your pack"
      subtitle="Step 2 of 4"
      scrollRef={scrollRef}
      footer={<Button label="Continue" onPress={submitStep} />}
    >
      <SectionCard color={tabColors.pill} icon="pill" title={product?.name ?? 'Custom pill'}>
        {product !== null && pillType !== null && !isCorrecting ? (
          <>
            <ListRow
              title={describeRegimen(pillType)}
              subtitle={`${KIND_LABELS[pillType.kind]} pill`}
            />
            <Button
              label="My pack is different"
              icon="pencil-outline"
              variant="text"
              onPress={() => setIsCorrecting(true)}
            />
          </>
        ) : (
          <RegimenFields
            value={regimen}
            errors={hasSubmitted ? getRegimenErrors(regimen) : {}}
            isCustom={product === null}
            onChange={(value) => onChange({ regimen: value })}
          />
        )}
        {hasUnusualBreak && (
          <InlineMessage
            tone="warning"
            message="Most progestin-only pills are active every day, with 0 placebo days. Check your leaflet before you add a break."
          />
        )}
      </SectionCard>
      <SectionCard color={tabColors.calendar} icon="calendar-start-outline" title="First day">
        <StartDateFields
          value={draft}
          range={{
            startDate: addDays(today, -MAX_PAST_DAYS),
            endDate: addDays(today, MAX_FUTURE_DAYS),
          }}
          showsError={hasSubmitted}
          onChange={onChange}
        />
        {currentPack !== null && currentPack.startDate <= today && draft.startDate > today && (
          <InlineMessage
            tone="info"
            message={`Your ${currentPack.pillType.name} schedule continues until then. If you aren’t taking it, stop it first in the Pill tab.`}
          />
        )}
      </SectionCard>
    </Screen>
  );
}
