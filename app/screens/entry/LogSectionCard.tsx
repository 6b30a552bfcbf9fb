import { useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { SectionCard } from '@/components/SectionCard';
import { setSymptomIntensity, type EntryEdit } from '@/lib/symptoms/entryEdits';
import type { LogItem, LogSection, LogSelection } from '@/lib/symptoms/logSections';

import { IntensityPicker } from './IntensityPicker';
import { isScrollingRow, LogItemList, type LogItemLayout } from './LogItemList';
import { AuraNote, SemaglutideNote } from './SafetyNotes';

interface LogSectionCardProps extends Pick<ViewProps, 'onLayout'> {
  section: LogSection;
  selection: LogSelection;
  layout: LogItemLayout;
  onEdit: (edit: EntryEdit) => void;
  onHeaderPress?: () => void;
}

export function LogSectionCard({
  section,
  selection,
  layout,
  onEdit,
  onHeaderPress,
  onLayout,
}: LogSectionCardProps): ReactElement {
  const loggedItems = section.items.filter((item) => Object.hasOwn(selection, item.id));
  // Only a tap in this section opens the picker. Opening it for a symptom that another section
  // shares would move that section while the user is tapping it.
  const [ratedItemId, setRatedItemId] = useState(
    layout === 'grid' ? loggedItems[0]?.id : undefined,
  );
  const isPickerOpen = section.hasIntensity && ratedItemId !== undefined;
  const ratedItem = loggedItems.find((item) => item.id === ratedItemId) ?? loggedItems[0];
  const showsCount = isScrollingRow(section, layout) && loggedItems.length > 0;

  function toggleItem(item: LogItem): void {
    onEdit(item.toggle);
    setRatedItemId(item.id);
  }

  return (
    <SectionCard
      testID={`log-section-${section.id}`}
      title={section.label}
      icon={section.icon}
      color={section.color}
      accessory={showsCount ? `${loggedItems.length} logged` : undefined}
      headerAccessibilityLabel={`Edit ${section.label}`}
      onHeaderPress={onHeaderPress}
      onLayout={onLayout}
    >
      <LogItemList
        section={section}
        selection={selection}
        layout={layout}
        onItemPress={toggleItem}
      />
      {isPickerOpen && ratedItem && (
        <IntensityPicker
          item={ratedItem}
          intensity={selection[ratedItem.id] ?? null}
          loggedItems={loggedItems}
          color={section.color}
          onItemChange={setRatedItemId}
          onIntensityChange={(intensity) =>
            onEdit((entry) => setSymptomIntensity(entry, ratedItem.id, intensity))
          }
        />
      )}
      {Object.hasOwn(selection, 'aura') && <AuraNote />}
      {section.id === 'semaglutide' && <SemaglutideNote />}
    </SectionCard>
  );
}
