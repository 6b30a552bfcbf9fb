import { useNavigation } from '@react-navigation/native';
import { useForm, useSelector } from '@tanstack/react-form';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Button } from '@/components/Button';
import { DiscardPrompt } from '@/components/DiscardPrompt';
import { playSuccessHaptic } from '@/components/haptics';
import { Screen } from '@/components/Screen';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getFieldErrors } from '@/lib/forms/getFieldErrors';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import { isEntryEmpty } from '@/lib/records/entryFields';
import type { EntryFields } from '@/lib/records/types';
import { getEntryChanges } from '@/lib/symptoms/entryChanges';
import type { EntryEdit } from '@/lib/symptoms/entryEdits';
import { entrySchema } from '@/lib/symptoms/entrySchema';
import { getLogSelection, listEditorSections } from '@/lib/symptoms/logSections';
import { selectEnabledConditions } from '@/store/logging/selectors';
import { selectEntry } from '@/store/records/selectors';
import { deleteEntry, saveEntry } from '@/store/records/thunks';

import { DeleteEntryButton } from './DeleteEntryButton';
import { EntryDoseBanner } from './EntryDoseBanner';
import { LogSectionCard } from './LogSectionCard';
import { NoteCard } from './NoteCard';
import { useSectionScroll } from './useSectionScroll';

interface EntryFormProps {
  date: CalendarDate;
  title: string;
  initialSectionId: string | undefined;
}

export function EntryForm({ date, title, initialSectionId }: EntryFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { scrollRef, scrollToSection } = useSectionScroll();
  const noteInputRef = useRef<TextInput>(null);
  const [isFinished, setIsFinished] = useState(false);

  // Changes are measured against the entry as opened, so a field that syncs meanwhile is kept.
  const [originalEntry] = useState(useAppSelector((state) => selectEntry(state, date)));
  const sections = listEditorSections(useAppSelector(selectEnabledConditions), originalEntry);

  const form = useForm({
    defaultValues: originalEntry,
    validators: { onChange: ({ value }) => getFieldErrors(entrySchema, value) },
    canSubmitWhenInvalid: true,
    onSubmitInvalid() {
      noteInputRef.current?.focus();
      scrollRef.current?.scrollToEnd();
    },
    onSubmit({ value }) {
      dispatch(saveEntry(date, getEntryChanges(originalEntry, value)));
      playSuccessHaptic();
      setIsFinished(true);
    },
  });
  // The note is left out, so that typing does not re-render the icon grids.
  const iconValues = useSelector(form.store, ({ values }) => ({ ...values, note: '' }), {
    compare: shallowEqual,
  });
  const hasChanges = useSelector(
    form.store,
    ({ values }) => Object.keys(getEntryChanges(originalEntry, values)).length > 0,
  );

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function applyEdit(edit: EntryEdit): void {
    for (const [fieldName, value] of Object.entries(edit(form.state.values))) {
      form.setFieldValue(fieldName as keyof EntryFields, value);
    }
  }

  function deleteAndClose(): void {
    dispatch(deleteEntry(date));
    showSnackbar({ text: 'Entry deleted' });
    setIsFinished(true);
  }

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      headerAccessory={
        !isEntryEmpty(originalEntry) && <DeleteEntryButton onDelete={deleteAndClose} />
      }
      footer={<Button label="Save" onPress={() => void form.handleSubmit()} />}
    >
      <EntryDoseBanner date={date} />
      {sections.map((section) => (
        <LogSectionCard
          key={section.id}
          section={section}
          selection={getLogSelection(section, iconValues)}
          layout="grid"
          onEdit={applyEdit}
          onLayout={section.id === initialSectionId ? scrollToSection : undefined}
        />
      ))}
      <form.Field name="note">
        {(field) => (
          <NoteCard
            note={field.state.value}
            error={field.state.meta.errors[0]}
            inputRef={noteInputRef}
            onChange={field.handleChange}
            onBlur={field.handleBlur}
            onLayout={initialSectionId === 'note' ? scrollToSection : undefined}
          />
        )}
      </form.Field>
      <DiscardPrompt hasUnsavedChanges={hasChanges && !isFinished} />
    </Screen>
  );
}
