import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '@/components/AppText';
import { colors } from '@/constants/colors';

export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color={colors.secondaryText} {...props} />;
}
