import type { ReminderKind } from '@forereel/core';

/**
 * Tickets sell out, so these alerts are sent first and never join a digest.
 * The index reminders_urgent_by_due_at has the same list.
 */
export const URGENT_KINDS: ReminderKind[] = ['tickets', 'tickets_soon'];
