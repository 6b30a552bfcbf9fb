import { categoryColors } from '@/constants/colors';
import { CONDITIONS } from '@/constants/conditions';
import {
  ENTRY_CATEGORIES,
  FLOW_OPTIONS,
  FLOWS,
  INTENSITIES,
  LIBIDO_OPTIONS,
  SEX_ACTIVITIES,
  SEX_ACTIVITY_OPTIONS,
} from '@/constants/entryOptions';
import type { IconName } from '@/constants/icons';
import { MOOD_CODES } from '@/constants/moods';
import { BODY_CODES, type SymptomAppearance } from '@/constants/symptoms';
import type { EntryFields, Intensity } from '@/lib/records/types';

import { getSymptomAppearance } from './catalog';
import {
  setSymptomIntensity,
  toggleBodySymptom,
  toggleConditionSymptom,
  toggleFlow,
  toggleLibido,
  toggleMood,
  toggleSexActivity,
  type EntryEdit,
} from './entryEdits';
import { findEntrySymptom, listEntrySymptoms, type LoggedSymptom } from './entrySymptoms';

export interface LogItem extends SymptomAppearance {
  /** Unique in its section. For a mood or symptom, this is its code. */
  id: string;
  isLogged(entry: EntryFields): boolean;
  toggle: EntryEdit;
}

/** One category of icons, as both Today and the Entry Editor show it. */
export interface LogSection {
  id: string;
  label: string;
  icon: IconName;
  color: string;
  items: LogItem[];
  hasIntensity?: boolean;
  maxColumnCount?: number;
}

/** The logged items' ids, each with its intensity where the section shows one. */
export type LogSelection = Record<string, Intensity | null>;

function createMoodItem(code: string): LogItem {
  return {
    ...getSymptomAppearance(code),
    id: code,
    isLogged: (entry) => entry.moods.includes(code),
    toggle: (entry) => toggleMood(entry, code),
  };
}

function createSymptomItem(code: string, toggleSymptom: typeof toggleBodySymptom): LogItem {
  return {
    ...getSymptomAppearance(code),
    id: code,
    isLogged: (entry) => findEntrySymptom(entry, code) !== undefined,
    toggle: (entry) => toggleSymptom(entry, code),
  };
}

/** Toggling the item off and on again restores `intensity`. */
function createUnlistedSymptomItem({ code, intensity }: LoggedSymptom): LogItem {
  return createSymptomItem(code, (entry) =>
    intensity === null || findEntrySymptom(entry, code)
      ? toggleBodySymptom(entry, code)
      : setSymptomIntensity(entry, code, intensity),
  );
}

const FLOW_SECTION: LogSection = {
  ...ENTRY_CATEGORIES.flow,
  id: 'flow',
  color: categoryColors.flow,
  items: FLOWS.map((flow) => ({
    ...FLOW_OPTIONS[flow],
    id: flow,
    isLogged: (entry) => entry.flow === flow,
    toggle: (entry) => toggleFlow(entry, flow),
  })),
};

const MOOD_SECTION: LogSection = {
  ...ENTRY_CATEGORIES.mood,
  id: 'mood',
  color: categoryColors.mood,
  items: MOOD_CODES.map(createMoodItem),
};

const BODY_SECTION: LogSection = {
  ...ENTRY_CATEGORIES.body,
  id: 'body',
  color: categoryColors.body,
  items: BODY_CODES.map((code) => createSymptomItem(code, toggleBodySymptom)),
};

const SEX_SECTION: LogSection = {
  ...ENTRY_CATEGORIES.sex,
  id: 'sex',
  color: categoryColors.sex,
  maxColumnCount: SEX_ACTIVITIES.length,
  items: [
    ...SEX_ACTIVITIES.map((activity): LogItem => ({
      ...SEX_ACTIVITY_OPTIONS[activity],
      id: activity,
      isLogged: (entry) => entry.sex?.activity === activity,
      toggle: (entry) => toggleSexActivity(entry, activity),
    })),
    ...INTENSITIES.map((libido): LogItem => ({
      ...LIBIDO_OPTIONS[libido],
      id: `libido_${libido}`,
      isLogged: (entry) => entry.sex?.libido === libido,
      toggle: (entry) => toggleLibido(entry, libido),
    })),
  ],
};

const CONDITION_SECTIONS = CONDITIONS.map(({ id, label, icon, symptomCodes }): LogSection => ({
  id,
  label,
  icon,
  color: categoryColors.conditions,
  hasIntensity: true,
  items: symptomCodes.map((code) => createSymptomItem(code, toggleConditionSymptom)),
}));

export function listLogSections(enabledConditions: string[]): LogSection[] {
  const conditionSections = CONDITION_SECTIONS.filter(({ id }) => enabledConditions.includes(id));
  return [FLOW_SECTION, MOOD_SECTION, BODY_SECTION, SEX_SECTION, ...conditionSections];
}

/** Adds the codes of `entry` that no section lists: unknown ones and those of disabled conditions. */
export function listEditorSections(enabledConditions: string[], entry: EntryFields): LogSection[] {
  const moodItems = [...new Set([...MOOD_CODES, ...entry.moods])].map(createMoodItem);
  const sections = listLogSections(enabledConditions).map((section) =>
    section === MOOD_SECTION ? { ...section, items: moodItems } : section,
  );

  const listedCodes = sections
    .filter((section) => section === BODY_SECTION || section.hasIntensity)
    .flatMap((section) => section.items.map((item) => item.id));
  const unlistedSymptoms = listEntrySymptoms(entry).filter(
    ({ code }) => !listedCodes.includes(code),
  );
  if (unlistedSymptoms.length === 0) return sections;

  const otherSection: LogSection = {
    ...ENTRY_CATEGORIES.conditions,
    id: 'other',
    label: 'Also logged',
    color: categoryColors.conditions,
    hasIntensity: true,
    items: unlistedSymptoms.map(createUnlistedSymptomItem),
  };
  return [...sections, otherSection];
}

export function getLogSelection(section: LogSection, entry: EntryFields): LogSelection {
  const loggedItems = section.items.filter((item) => item.isLogged(entry));
  return Object.fromEntries(
    loggedItems.map(({ id }) => [
      id,
      section.hasIntensity ? (findEntrySymptom(entry, id)?.intensity ?? null) : null,
    ]),
  );
}
