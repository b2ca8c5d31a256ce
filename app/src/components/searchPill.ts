import type { ViewStyle } from 'react-native';
import { layout, palette, radius, space } from '@/constants/theme';

export const SEARCH_PLACEHOLDER = 'People, studios and films';

/** Shared by the Search field and the Feed button that leads to it. */
export const searchPillStyle: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  minHeight: layout.touchTarget,
  marginHorizontal: space.lg,
  paddingLeft: 14,
  borderRadius: radius.pill,
  backgroundColor: palette.card,
};
