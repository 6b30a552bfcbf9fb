import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { selectSyncStatus } from '@/store/sync/selectors';

import { SYNC_APPEARANCES } from './syncAppearances';

export function SyncIndicator(): ReactElement {
  const navigation = useNavigation();
  const status = useAppSelector(selectSyncStatus);
  const { icon, color, title } = SYNC_APPEARANCES[status];
  const hasProblem = status === 'failed' || status === 'refused';

  return (
    <IconButton
      icon={icon}
      label={`Sync: ${title}`}
      color={hasProblem ? color : colors.secondaryText}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
