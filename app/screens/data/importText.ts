import { formatNumber } from '@/lib/format/text';
import type { ImportErrorCode } from '@/lib/import/ImportError';
import { MAX_LIST_LENGTH } from '@/lib/import/limits';
import { MAX_PERIOD_DAYS } from '@/lib/import/sources/floPeriods';
import type { Assumption, ImportSource, SkipReason } from '@/lib/import/types';
import { MAX_NOTE_LENGTH } from '@/lib/records/entryFields';

export interface GroupText {
  title: string;
  explanation?: string;
}

export const SOURCE_TITLES: Record<ImportSource, string> = {
  clue: 'From Clue',
  flo: 'From Flo',
  drip: 'From drip',
  daypearl_json: 'From Daypearl',
  daypearl_csv: 'From a Daypearl spreadsheet',
};

export const ERROR_TITLES: Record<ImportErrorCode, string> = {
  too_large: 'This file is too large',
  archive: 'Unzip this file first',
  workbook: 'Save this file as CSV first',
  unreadable: 'This file won’t open',
  encoding: 'This file can’t be read as text',
  empty: 'There’s nothing in this file',
  incomplete: 'This file is incomplete',
  unknown_format: 'Try a different file',
  newer_version: 'Update Daypearl first',
  invalid_columns: 'The columns don’t line up',
  ambiguous_date: 'The dates are unclear',
  unreadable_date: 'The dates can’t be read',
};

export const SKIP_TEXTS: Record<SkipReason, GroupText> = {
  unsupported: { title: 'No match in Daypearl' },
  unreadable_value: { title: 'Unreadable answers' },
  unreadable_date: { title: 'Unreadable dates' },
  future_date: { title: 'After today', explanation: 'These are usually predictions.' },
  conflicting_value: {
    title: 'Second answers for one day',
    explanation: 'The heavier flow, the higher libido and unprotected sex are the ones kept.',
  },
  long_note: {
    title: 'Notes that are too long',
    explanation: `A day’s note holds ${formatNumber(MAX_NOTE_LENGTH)} characters, and Daypearl never cuts one short.`,
  },
  damaged_note: { title: 'Notes with damaged characters' },
  long_list: {
    title: 'Too many for one day',
    explanation: `A list holds ${MAX_LIST_LENGTH} items.`,
  },
  deleted: { title: 'Deleted in the other app' },
  excluded_bleeding: {
    title: 'Bleeding you excluded',
    explanation: 'Daypearl would count it as a period.',
  },
  unknown_protection: {
    title: 'Sex with no method recorded',
    explanation: 'Daypearl won’t guess whether it was protected.',
  },
  implausible_period: {
    title: 'Periods with an unlikely end',
    explanation: `They end before they start, or last over ${MAX_PERIOD_DAYS} days.`,
  },
  pregnancy_cycle: {
    title: 'Pregnancy cycles',
    explanation: 'Their start date may be an estimate.',
  },
  unreadable_pill_record: {
    title: 'Unreadable packs and pills',
    explanation: 'A pack is left out whole, so that no pill wrongly shows as missed.',
  },
  overlapping_dose: {
    title: 'Pills that overlap your packs',
    explanation: 'The packs you already have here stay as they are.',
  },
};

export const ASSUMPTION_TEXTS: Record<Assumption, GroupText> = {
  medium_flow: {
    title: 'Period days saved as medium',
    explanation: 'The file gives no flow level for them.',
  },
  missing_period_end: {
    title: 'Periods with no end date',
    explanation: 'Only their known days are added.',
  },
  contraceptive_as_protected: {
    title: 'Sex saved as protected',
    explanation: 'You recorded a contraceptive other than a condom.',
  },
  closest_match: { title: 'Saved as the closest match' },
};
