import type { SettingsUpdate } from '@forereel/core';
import { api } from '@/store/api';
import { noticeShown } from '@/store/slices/overlays';
import { useStoreDispatch } from './useStore';

export function useUpdateSettings() {
  const dispatch = useStoreDispatch();
  const [sendUpdate, { isLoading }] = api.useUpdateSettingsMutation();

  async function updateSettings(update: SettingsUpdate) {
    const { error } = await sendUpdate(update);
    if (error) {
      dispatch(
        noticeShown({ message: `That was not saved. ${error.message}` }),
      );
    }
  }

  return { updateSettings, isSaving: isLoading };
}
