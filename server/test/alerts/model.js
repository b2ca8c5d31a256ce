import { addDays, isExactDay } from '@forereel/core';
import uniqBy from 'lodash/uniqBy.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const TOGGLES = {
  cinema: 'release',
  digital: 'digital',
  rerelease: 'rerelease',
  tickets: 'tickets',
};

export const UTC_OFFSET_HOURS = {
  UTC: 0,
  'Asia/Tokyo': 9,
  'Pacific/Honolulu': -10,
};

/** Who hears of what, and when reminders fire, for one user and one film. */
export class AlertModel {
  settings = {
    country: 'GB',
    timezone: 'UTC',
    reminder_time: '09:00',
    reminder_days: [30, 7, 1, 0],
    us_reminders: true,
    services: [],
  };
  toggles = { release: true, tickets: true, rerelease: true, digital: true };
  proUntil = 0;
  /** The follows that send alerts. */
  follows = new Set(['director']);
  flags = { saved: false, hidden: false };

  /** The film's targets, without those that have only a minor credit. */
  targets = new Set(['film', 'director', 'actor', 'studio']);
  isRemoved = false;

  constructor(now) {
    this.now = now;
  }

  get isPro() {
    return this.proUntil > this.now;
  }

  get isLinked() {
    return (
      !this.flags.hidden && [...this.follows].some(id => this.targets.has(id))
    );
  }

  get isChosen() {
    return !this.flags.hidden && (this.flags.saved || this.follows.has('film'));
  }

  get hasDigitalAlerts() {
    return this.isPro && this.toggles.digital;
  }

  get offsetMs() {
    return UTC_OFFSET_HOURS[this.settings.timezone] * HOUR_MS;
  }

  get today() {
    return new Date(this.now + this.offsetMs).toISOString().slice(0, 10);
  }

  /** Lists the subjects whose news the user gets, each with its country. */
  listSubscriptions() {
    return Object.keys(TOGGLES)
      .filter(
        subject =>
          this.isLinked &&
          this.toggles[TOGGLES[subject]] &&
          (subject !== 'digital' || this.isPro),
      )
      .map(subject => `${subject} ${this.settings.country}`);
  }

  /** Lists the pending reminders as [kind, epoch milliseconds], given the film's page. */
  listPending({
    theatrical_date,
    is_us_fallback,
    digital_date,
    ticket_sales = [],
  }) {
    const { reminder_time, reminder_days, us_reminders } = this.settings;
    const pending = [];
    const addReminder = (kind, date, days) => {
      if (!date || !isExactDay(date)) return;
      pending.push([
        kind,
        Date.parse(`${addDays(date, -days)}T${reminder_time}:00Z`) -
          this.offsetMs,
      ]);
    };

    if (this.isLinked && (us_reminders || !is_us_fallback)) {
      for (const days of reminder_days) {
        addReminder(`d${days}`, theatrical_date, days);
      }
    }
    if (this.hasDigitalAlerts && (this.isLinked || this.isChosen)) {
      addReminder('digital', digital_date, 0);
    }
    if (this.isLinked && this.toggles.tickets) {
      const sales = ticket_sales.toSorted((a, b) =>
        a.on_sale.at.localeCompare(b.on_sale.at),
      );
      for (const { on_sale } of uniqBy(sales, 'format')) {
        const opensAt = Date.parse(on_sale.at);
        pending.push(['tickets', opensAt]);
        if (this.isChosen) {
          pending.push(['tickets_soon', opensAt - 15 * MINUTE_MS]);
        }
      }
    }
    return pending.filter(([, fireAt]) => fireAt > this.now);
  }
}
