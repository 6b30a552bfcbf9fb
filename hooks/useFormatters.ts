import { weakMapMemoize } from '@reduxjs/toolkit';

import { createFormatters, type Formatters } from '@/lib/format/createFormatters';

import { useServices } from './useServices';

// Constructing Intl formats is slow, so every component shares one set for each locale.
const getFormatters = weakMapMemoize(createFormatters);

export function useFormatters(): Formatters {
  return getFormatters(useServices().locale);
}
