import type { BannerProps } from '@/components/Banner';
import { colors } from '@/constants/colors';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { persistState } from '@/store/persistence/thunks';
import { selectHasStorageWriteFailed } from '@/store/storageStatus/selectors';

export function useStorageWriteNotice(): BannerProps | null {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const hasWriteFailed = useAppSelector(selectHasStorageWriteFailed);
  if (!hasWriteFailed) return null;

  function retryWrite(): void {
    dispatch(persistState()).catch(() =>
      showSnackbar({ text: 'Still can’t save on this device.' }),
    );
  }

  return {
    icon: 'content-save-alert-outline',
    color: colors.error,
    title: 'Can’t save on this device',
    message: 'Storage may be full. Free up some space, and keep Daypearl open until this clears.',
    actions: [{ label: 'Try saving again', onPress: retryWrite }],
  };
}
