import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { playSuccessHaptic } from '@/components/haptics';
import type { PillProduct } from '@/constants/pillCatalog';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { createPillType, createRegimenInput } from '@/lib/pill/pillType';
import type { PillType } from '@/lib/records/types';
import { selectToday } from '@/store/clock/selectors';
import { setUpPack } from '@/store/pill/packThunks';
import { selectPillData, selectTravelMode } from '@/store/pill/selectors';

import { PackStep } from './PackStep';
import { PillSearchStep } from './PillSearchStep';
import { RefillStep } from './RefillStep';
import { RemindersStep } from './RemindersStep';
import { createSetupDraft, toPackSettings, type SetupDraft } from './setupDraft';

type SetupStep = 'SetupSearch' | 'SetupPack' | 'SetupReminders' | 'SetupRefill';

// Each step is a screen, so that the back button and the back gesture return one step.
const Stack = createNativeStackNavigator<Record<SetupStep, undefined>>();

interface PillSetupFlowProps {
  onEdit?: () => void;
  onSaved?: () => void;
  onSkip?: () => void;
}

export function PillSetupFlow({ onEdit, onSaved, onSkip }: PillSetupFlowProps): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const pillData = useAppSelector(selectPillData);
  const savedTravelMode = useAppSelector(selectTravelMode);
  const [draft, setDraft] = useState(() => createSetupDraft(pillData, today));
  const [isSaved, setIsSaved] = useState(false);
  const pillType = createPillType(draft.product, draft.regimen);
  const travelMode =
    draft.travelMode ?? (pillType?.kind === 'progestin_only' ? 'home' : savedTravelMode);

  function changeDraft(changes: Partial<SetupDraft>): void {
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
    onEdit?.();
  }

  function selectProduct(product: PillProduct | null): void {
    if (product === draft.product) return;
    setDraft({ ...draft, product, regimen: createRegimenInput(product) });
  }

  function savePack(chosenPillType: PillType): void {
    if (isSaved) return;
    setIsSaved(true);
    dispatch(setUpPack(toPackSettings(draft, chosenPillType, today), travelMode));
    playSuccessHaptic();
    onSaved?.();
  }

  const stepProps = { draft, onChange: changeDraft };
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SetupSearch">
        {({ navigation }) => (
          <PillSearchStep
            onSkip={onSkip}
            onSelect={(product) => {
              selectProduct(product);
              navigation.navigate('SetupPack');
            }}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="SetupPack">
        {({ navigation }) => (
          <PackStep {...stepProps} onContinue={() => navigation.navigate('SetupReminders')} />
        )}
      </Stack.Screen>
      <Stack.Screen name="SetupReminders">
        {({ navigation }) =>
          pillType && (
            <RemindersStep
              {...stepProps}
              pillType={pillType}
              travelMode={travelMode}
              onContinue={() => navigation.navigate('SetupRefill')}
            />
          )
        }
      </Stack.Screen>
      <Stack.Screen name="SetupRefill">
        {() =>
          pillType && (
            <RefillStep {...stepProps} pillType={pillType} onContinue={() => savePack(pillType)} />
          )
        }
      </Stack.Screen>
    </Stack.Navigator>
  );
}
