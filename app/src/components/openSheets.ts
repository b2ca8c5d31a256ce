import type BottomSheet from '@gorhom/bottom-sheet';

const openSheets: BottomSheet[] = [];

/** A ref callback that lists `sheet` for as long as it is mounted. */
export function registerSheet(sheet: BottomSheet) {
  openSheets.push(sheet);
  return () => void openSheets.splice(openSheets.indexOf(sheet), 1);
}

/** Closes the topmost sheet, which then calls its `onDismiss`. */
export function closeSheet() {
  openSheets.at(-1)?.forceClose();
}
