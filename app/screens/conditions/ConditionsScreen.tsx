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
import { selectEnabledConditions } from '@/store/logging/selectors';
import { setConditionEnabled } from '@/store/logging/thunks';

export function ConditionsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const enabledConditions = useAppSelector(selectEnabledConditions);
  return (
    <Screen title="Conditions">
      <SectionCard color={categoryColors.conditions}>
        <AppText color={colors.secondaryText}>Each set you turn on gets a row on Today.</AppText>
        <RowGroup>
          {CONDITIONS.map(({ id, label, summary, icon }) => (
            <SwitchRow
              key={id}
              title={label}
              subtitle={summary}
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
