import type { ReactElement, Ref } from 'react';
import type { TextInput, ViewProps } from 'react-native';

import { SectionCard } from '@/components/SectionCard';
import { TextField } from '@/components/TextField';
import { categoryColors } from '@/constants/colors';
import { ENTRY_CATEGORIES } from '@/constants/entryOptions';
import { formatNumber } from '@/lib/format/text';
import { getNoteLength, MAX_NOTE_LENGTH } from '@/lib/records/entryFields';

interface NoteCardProps extends Pick<ViewProps, 'onLayout'> {
  title?: string;
  note: string;
  error: string | undefined;
  hint?: string;
  inputRef?: Ref<TextInput>;
  onChange: (note: string) => void;
  onBlur: () => void;
}

export function NoteCard({
  title = ENTRY_CATEGORIES.note.label,
  note,
  error,
  hint,
  inputRef,
  onChange,
  onBlur,
  onLayout,
}: NoteCardProps): ReactElement {
  return (
    <SectionCard
      title={title}
      icon={ENTRY_CATEGORIES.note.icon}
      color={categoryColors.note}
      accessory={`${formatNumber(getNoteLength(note))} / ${formatNumber(MAX_NOTE_LENGTH)}`}
      onLayout={onLayout}
    >
      {/* No maxLength: it would silently cut a long paste. */}
      <TextField
        ref={inputRef}
        label={title}
        isLabelHidden
        multiline
        placeholder="Anything you want to remember"
        value={note}
        error={error}
        hint={hint}
        onChangeText={onChange}
        onBlur={onBlur}
      />
    </SectionCard>
  );
}
