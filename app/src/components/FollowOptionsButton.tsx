import type { Follow } from '@forereel/core';
import type { StyleProp, ViewStyle } from 'react-native';
import { useFollow } from '@/hooks/useFollow';
import { useStoreDispatch } from '@/hooks/useStore';
import { optionsFollowChanged } from '@/store/slices/overlays';
import { IconButton } from './IconButton';

interface Props {
  target: Follow;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing until `target` is followed. */
export function FollowOptionsButton({ target, style }: Props) {
  const dispatch = useStoreDispatch();
  const { follow } = useFollow(target);
  if (!follow) return null;
  return (
    <IconButton
      icon="options-outline"
      label={`Options for ${follow.name}`}
      color={follow.roles || !follow.alerts ? 'accentText' : 'text'}
      onPress={() => dispatch(optionsFollowChanged(follow))}
      style={style}
    />
  );
}
