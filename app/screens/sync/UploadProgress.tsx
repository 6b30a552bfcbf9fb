import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount, formatNumber } from '@/lib/format/text';
import { selectUploadProgress } from '@/store/sync/selectors';

/** Renders nothing unless a large upload is queued. */
export function UploadProgress(): ReactElement | null {
  const progress = useAppSelector(selectUploadProgress);
  if (progress === null) return null;

  const { uploadedCount, totalCount } = progress;
  return (
    <View style={styles.container}>
      <ProgressBar label="Sync progress" fraction={uploadedCount / totalCount} />
      <AppText variant="caption" color={colors.secondaryText} align="center">
        {`${formatNumber(uploadedCount)} of ${formatCount(totalCount, 'change')} synced`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
