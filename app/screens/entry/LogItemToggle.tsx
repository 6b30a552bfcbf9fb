import type { ReactElement } from 'react';

import { IconToggle } from '@/components/IconToggle';
import { INTENSITY_LABELS } from '@/constants/entryOptions';
import type { Intensity } from '@/lib/records/types';
import type { LogItem, LogSection } from '@/lib/symptoms/logSections';

import { IntensityDots } from './IntensityDots';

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
      style={{ width }}
    >
      {section.hasIntensity && <IntensityDots intensity={intensity} color={section.color} />}
    </IconToggle>
  );
}
