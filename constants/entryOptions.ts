import type { Flow, Intensity, SexActivity } from '@/lib/records/types';

import type { IconName } from './icons';
import type { SymptomAppearance } from './symptoms';

export const FLOWS: readonly Flow[] = ['none', 'spotting', 'light', 'medium', 'heavy'];
export const SEX_ACTIVITIES: readonly SexActivity[] = ['none', 'protected', 'unprotected'];
export const INTENSITIES: readonly Intensity[] = [1, 2, 3];

export const FLOW_OPTIONS: Record<Flow, SymptomAppearance> = {
  none: { label: 'No flow', shortLabel: 'None', icon: 'water-off-outline' },
  spotting: { label: 'Spotting', icon: 'dots-hexagon' },
  light: { label: 'Light flow', shortLabel: 'Light', icon: 'water-outline' },
  medium: { label: 'Medium flow', shortLabel: 'Medium', icon: 'water' },
  heavy: { label: 'Heavy flow', shortLabel: 'Heavy', icon: 'water-plus' },
};

export const SEX_ACTIVITY_OPTIONS: Record<SexActivity, SymptomAppearance> = {
  none: { label: 'No sex', icon: 'heart-off-outline' },
  protected: { label: 'Protected sex', shortLabel: 'Protected', icon: 'shield-check-outline' },
  unprotected: { label: 'Unprotected sex', shortLabel: 'Unprotected', icon: 'shield-off-outline' },
};

export const LIBIDO_OPTIONS: Record<Intensity, SymptomAppearance> = {
  1: { label: 'Low libido', icon: 'heart-outline' },
  2: { label: 'Medium libido', icon: 'heart-half-full' },
  3: { label: 'High libido', icon: 'heart' },
};

export const INTENSITY_LABELS: Record<Intensity, string> = {
  1: 'Mild',
  2: 'Moderate',
  3: 'Severe',
};

export type EntryCategory = 'flow' | 'mood' | 'body' | 'sex' | 'conditions' | 'note';

export const ENTRY_CATEGORIES: Record<EntryCategory, { label: string; icon: IconName }> = {
  flow: { label: 'Flow', icon: 'water-outline' },
  mood: { label: 'Mood', icon: 'emoticon-outline' },
  body: { label: 'Body', icon: 'human-handsdown' },
  sex: { label: 'Sex and libido', icon: 'heart-outline' },
  conditions: { label: 'Conditions', icon: 'clipboard-pulse-outline' },
  note: { label: 'Note', icon: 'note-text-outline' },
};
