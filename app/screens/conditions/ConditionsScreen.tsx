import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Footnote } from '@/components/Footnote';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import { categoryColors, colors } from '@/constants/colors';
import { CONDITIONS } from '@/constants/conditions';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getSymptomLabel } from '@/lib/symptoms/catalog';
import { selectEnabledConditions } from '@/store/logging/selectors';
import { setConditionEnabled } from '@/store/logging/thunks';

const PREVIEW_SYMPTOM_COUNT = 3;

/** "Hot flashes, night sweats, brain fog and 7 more". */
function summarizeSymptoms(codes: readonly string[]): string {
  const labels = codes
    .slice(0, PREVIEW_SYMPTOM_COUNT)
    .map(getSymptomLabel)
    .map((label, index) => (index === 0 ? label : label.toLowerCase()));
  return `${labels.join(', ')} and ${codes.length - labels.length} more`;
}

export function ConditionsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const enabledConditions = useAppSelector(selectEnabledConditions);
  return (
    <Screen title="Conditions">
      <SectionCard color={categoryColors.conditions}>
        <AppText color={colors.secondaryText}>
          Each set that you turn on gets its own row on Today.
        </AppText>
        <RowGroup>
          {CONDITIONS.map(({ id, label, icon, symptomCodes }) => (
            <SwitchRow
              key={id}
              title={label}
              subtitle={summarizeSymptoms(symptomCodes)}
              icon={icon}
              iconColor={categoryColors.conditions}
              isOn={enabledConditions.includes(id)}
              onChange={(isOn) => dispatch(setConditionEnabled(id, isOn))}
            />
          ))}
        </RowGroup>
      </SectionCard>
      <Footnote>Turning a set off keeps everything you’ve logged in it.</Footnote>
    </Screen>
  );
}
