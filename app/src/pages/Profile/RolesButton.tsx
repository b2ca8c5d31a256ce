import type { Follow } from '@forereel/core';
import { actionBarButtonStyle } from '@/components/ActionBar';
import { IconButton } from '@/components/IconButton';
import { useFollow } from '@/hooks/useFollow';
import { useStoreDispatch } from '@/hooks/useStore';
import { rolesFollowChanged } from '@/store/slices/overlays';

export function RolesButton({ target }: { target: Follow }) {
  const dispatch = useStoreDispatch();
  const { follow } = useFollow(target);
  if (!follow) return null;
  return (
    <IconButton
      icon="options-outline"
      label="Choose roles"
      color={follow.roles ? 'accentText' : 'text'}
      onPress={() => dispatch(rolesFollowChanged(follow))}
      style={actionBarButtonStyle}
    />
  );
}
