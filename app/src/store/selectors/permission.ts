import type { RootState } from '..';
import { selectFollowCounts } from './library';

export function selectIsPermissionPromptOpen(state: RootState) {
  return (
    state.session.token !== null &&
    state.device.permission === 'undetermined' &&
    !state.settings.hasSeenPermissionPrompt &&
    selectFollowCounts(state).follows > 0
  );
}
