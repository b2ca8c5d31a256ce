import { addDays, isExactDay } from '@forereel/core';
import sortBy from 'lodash/sortBy.js';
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

  sentKeys = new Set();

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

  /** A reminder is sent once for a date, however the time or zone changes. */
  getReminderKey(kind, page) {
    const { country } = this.settings;
    return kind === 'digital'
      ? `${kind} ${country} ${page.digital_date}`
      : `${kind} ${page.release?.country} ${page.theatrical_date}`;
  }

  /** Lists the pending reminders as [kind, epoch milliseconds], given the film's page. */
  listPending(page, openedFormats) {
    const { reminder_time, reminder_days, us_reminders } = this.settings;
    const pending = [];
    const addReminder = (kind, date, days) => {
      if (
        !date ||
        !isExactDay(date) ||
        this.sentKeys.has(this.getReminderKey(kind, page))
      ) {
        return;
      }
      pending.push([
        kind,
        Date.parse(`${addDays(date, -days)}T${reminder_time}:00Z`) -
          this.offsetMs,
      ]);
    };

    if (this.isLinked && (us_reminders || !page.is_us_fallback)) {
      for (const days of reminder_days) {
        addReminder(`d${days}`, page.theatrical_date, days);
      }
    }
    if (this.hasDigitalAlerts && (this.isLinked || this.isChosen)) {
      addReminder('digital', page.digital_date, 0);
    }
    if (this.isLinked && this.toggles.tickets) {
      for (const { on_sale, format } of uniqBy(
        sortBy(page.ticket_sales, 'on_sale.at'),
        'format',
      )) {
        if (openedFormats.has(format ?? '')) continue;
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
