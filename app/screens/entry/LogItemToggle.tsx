import type { ReactElement } from 'react';

import { IconToggle } from '@/components/IconToggle';
import { INTENSITY_LABELS } from '@/constants/entryOptions';
import type { Intensity } from '@/lib/records/types';
import type { LogItem, LogSection } from '@/lib/symptoms/logSections';

import { IntensityDots } from './IntensityDots';

/** Separates neighboring labels, in columns that have the width to spare. */
const LABEL_PADDING = 3;
const MIN_PADDED_WIDTH = 66;

interface LogItemToggleProps {
  section: LogSection;
  item: LogItem;
  isLogged: boolean;
  intensity: Intensity | null;
  width: number;
  onPress: (item: LogItem) => void;
}

export function LogItemToggle({
  section,
  item,
  isLogged,
  intensity,
  width,
  onPress,
}: LogItemToggleProps): ReactElement {
  return (
    <IconToggle
      icon={item.icon}
      label={item.shortLabel ?? item.label}
      accessibilityLabel={intensity ? `${item.label}, ${INTENSITY_LABELS[intensity]}` : item.label}
      color={section.color}
      isSelected={isLogged}
      onPress={() => onPress(item)}
      style={{ width, paddingHorizontal: width >= MIN_PADDED_WIDTH ? LABEL_PADDING : 0 }}
    >
      {section.hasIntensity && <IntensityDots intensity={intensity} color={section.color} />}
    </IconToggle>
  );
}
