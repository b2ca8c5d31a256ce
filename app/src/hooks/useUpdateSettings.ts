import type { SettingsUpdate } from '@forereel/core';
import { api } from '@/store/api';
import { hasErrorCode } from '@/store/requestErrors';
import { noticeShown } from '@/store/slices/overlays';
import { createWriteTime } from '@/store/writeTime';
import { useStoreDispatch, useStoreSelector } from './useStore';

export function useUpdateSettings() {
  const dispatch = useStoreDispatch();
  const isConnected = useStoreSelector(state => state.device.isConnected);
  const [sendUpdate, { isLoading }] = api.useUpdateSettingsMutation();

  async function updateSettings(update: SettingsUpdate) {
    const updated_at = dispatch(createWriteTime());
    const { error } = await sendUpdate({ ...update, updated_at });
    if (error) {
      const mayHaveArrived =
        isConnected && hasErrorCode(error, 'offline', 'timeout');
      const result = mayHaveArrived
        ? 'That may not have been saved.'
        : 'That was not saved.';
      dispatch(noticeShown({ message: `${result} ${error.message}` }));
    }
  }

  return { updateSettings, isSaving: isLoading };
}
