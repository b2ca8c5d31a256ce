import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_WIDTH_FOR_COLUMNS = 280;

/** Whether the user's text size leaves too little room beside a row's label, so that the row must stack. */
export function useIsTextLarge() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
}
