import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '@/services/types';

export interface DeviceState {
  today: string;
  isConnected: boolean;
  /** False after a request has failed without a response. */
  isServerReachable: boolean;
  /** Null until it has been read from the system. */
  permission: NotificationPermission | null;
}

const initialState: DeviceState = {
  today: '',
  isConnected: true,
  isServerReachable: true,
  permission: null,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged(state, { payload }: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectIsOffline: state => !state.isConnected || !state.isServerReachable,
  },
});

export const { deviceChanged } = deviceSlice.actions;
export const { selectIsOffline } = deviceSlice.selectors;
