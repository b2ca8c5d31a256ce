import type { Alert, AlertsPage, MarkAlertsRead } from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectWrites } from './library';
import { REUSE_EQUAL_RESULT } from './memoization';

export const selectReadSelections = createSelector(
  [selectWrites],
  writes =>
    writes.flatMap(write => (write.type === 'read' ? write.selection : [])),
  REUSE_EQUAL_RESULT,
);

/** Applies queued `selections` to the server's `pages` of the inbox. */
export function markAlertsRead<Page extends AlertsPage>(
  pages: Page[],
  selections: MarkAlertsRead[],
) {
  const isSelected = ({ id, fire_at }: Alert) =>
    selections.some(selection =>
      'id' in selection ? selection.id === id : selection.until >= fire_at,
    );
  const unreadAlerts = pages
    .flatMap(page => page.items)
    .filter(alert => !alert.is_read);
  const markedCount = unreadAlerts.filter(isSelected).length;
  // "Mark all read" also covers the older pages that are not loaded.
  const coversOlderPages = selections.some(selection => 'until' in selection);
  return pages.map(page => ({
    ...page,
    items: page.items.map(alert =>
      isSelected(alert) ? { ...alert, is_read: true } : alert,
    ),
    unread_count:
      (coversOlderPages ? unreadAlerts.length : page.unread_count) -
      markedCount,
  }));
}
