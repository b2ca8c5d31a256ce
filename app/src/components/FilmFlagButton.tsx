import type { FilmSummary } from '@forereel/core';
import type { StyleProp, ViewStyle } from 'react-native';
import { type FilmFlag, useFilmFlag } from '@/hooks/useFilmFlag';
import { IconButton } from './IconButton';

const ACTIONS = {
  saved: {
    set: { verb: 'Save', icon: 'bookmark-outline' },
    clear: { verb: 'Unsave', icon: 'bookmark' },
  },
  hidden: {
    set: { verb: 'Hide', icon: 'eye-off-outline' },
    clear: { verb: 'Unhide', icon: 'eye-off' },
  },
} as const;

interface Props {
  film: FilmSummary;
  flag: FilmFlag;
  style?: StyleProp<ViewStyle>;
}

export function FilmFlagButton({ film, flag, style }: Props) {
  const { isSet, toggleFlag } = useFilmFlag(film, flag);
  const { verb, icon } = ACTIONS[flag][isSet ? 'clear' : 'set'];
  return (
    <IconButton
      icon={icon}
      label={`${verb} ${film.title}`}
      color={isSet ? 'accentText' : 'secondary'}
      onPress={toggleFlag}
      style={style}
    />
  );
}
