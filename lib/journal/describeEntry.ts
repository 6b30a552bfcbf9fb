import { FLOW_OPTIONS, LIBIDO_OPTIONS, SEX_ACTIVITY_OPTIONS } from '@/constants/entryOptions';
import type { EntryFields, SexLog } from '@/lib/records/types';
import { getSymptomLabel } from '@/lib/symptoms/catalog';
import { formatSymptom, listEntrySymptoms } from '@/lib/symptoms/entrySymptoms';

/** One phrase for each part of an entry. A part that is not logged is an empty string. */
export interface EntryDescription {
  flow: string;
  moods: string;
  symptoms: string;
  sex: string;
}

/** `joinLabels(['Happy', 'Calm'])` is "Happy, calm". */
function joinLabels(labels: string[]): string {
  return labels.map((label, index) => (index === 0 ? label : label.toLowerCase())).join(', ');
}

function listSexLabels({ activity, libido }: SexLog): string[] {
  return [
    ...(activity === null ? [] : [SEX_ACTIVITY_OPTIONS[activity].label]),
    ...(libido === null ? [] : [LIBIDO_OPTIONS[libido].label]),
  ];
}

export function describeEntry(entry: EntryFields): EntryDescription {
  return {
    flow: entry.flow === null ? '' : FLOW_OPTIONS[entry.flow].label,
    moods: joinLabels(entry.moods.map(getSymptomLabel)),
    symptoms: joinLabels(listEntrySymptoms(entry).map(formatSymptom)),
    sex: entry.sex === null ? '' : joinLabels(listSexLabels(entry.sex)),
  };
}
