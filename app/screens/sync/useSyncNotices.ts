import { useNavigation } from '@react-navigation/native';

import type { BannerProps } from '@/components/Banner';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/lib/format/text';
import { selectRefusedChangeCount } from '@/store/sync/selectors';

import { SYNC_APPEARANCES } from './syncAppearances';
import { useStorageWriteNotice } from './useStorageWriteNotice';

export function useSyncNotices(): BannerProps[] {
  const navigation = useNavigation();
  const storageWriteNotice = useStorageWriteNotice();
  const refusedCount = useAppSelector(selectRefusedChangeCount);

  const notices = storageWriteNotice ? [storageWriteNotice] : [];
  if (refusedCount === 0) return notices;
  return [
    ...notices,
    {
      icon: SYNC_APPEARANCES.refused.icon,
      color: SYNC_APPEARANCES.refused.color,
      title: `${formatCount(refusedCount, 'change')} didn’t sync`,
      message: 'Saved on this device only. Review and try again.',
      onPress: () => navigation.navigate('SyncStatus'),
    },
  ];
}
