import { addDays, getLastDay, isExactDay } from '@forereel/core';

const HOUR_MS = 3_600_000;
const COUNTDOWN_DAYS = { d30: 30, d7: 7, d1: 1, d0: 0 };
const TOGGLES = {
  tickets: 'tickets',
  rerelease: 'rerelease',
  digital: 'digital',
  streaming: 'digital',
};

export const UTC_OFFSET_HOURS = {
  UTC: 0,
  'Asia/Tokyo': 9,
  'Pacific/Honolulu': -10,
};

/** The alert rules for one user and one film, without SQL, cohorts or queues. */
export class AlertModel {
  settings = { country: 'GB', timezone: 'UTC', reminder_time: '09:00' };
  toggles = { release: true, tickets: true, rerelease: true, digital: true };
  proUntil = 0;
  follows = new Set();
  isHidden = false;

  targets = new Set(['film']);
  dates = {};
  saleTimes = {};
  seenEvents = new Set();

  known = null;
  news = [];
  pending = [];
  sentKeys = new Set();
  sentKinds = [];

  constructor(now) {
    this.now = now;
  }

  get isPro() {
    return this.proUntil > this.now;
  }

  get isLinked() {
    return !this.isHidden && [...this.follows].some(id => this.targets.has(id));
  }

  get offsetMs() {
    return UTC_OFFSET_HOURS[this.settings.timezone] * HOUR_MS;
  }

  isAhead(date) {
    return (
      Boolean(date) &&
      getLastDay(date) >=
        new Date(this.now + this.offsetMs).toISOString().slice(0, 10)
    );
  }

  isEnabled(kind) {
    const toggle = TOGGLES[kind] ?? 'release';
    return (
      this.isLinked &&
      this.toggles[toggle] &&
      (toggle !== 'digital' || this.isPro)
    );
  }

  getListedDate(dates) {
    const { country } = this.settings;
    const keys = [
      `${country} theatrical`,
      `${country} digital`,
      'US theatrical',
    ];
    const key = keys.find(candidate => dates[candidate]);
    return { key, date: dates[key] };
  }

  addNews(kind, country = this.settings.country) {
    if (country === this.settings.country && this.isEnabled(kind)) {
      this.news.push({ kind, country });
    }
  }

  /** Returns whether the event is seen for the first time. */
  recordEvent(...key) {
    return this.seenEvents.size < this.seenEvents.add(key.join()).size;
  }

  rememberDates() {
    if (!this.isLinked) return;
    if (this.known || this.isAhead(this.getListedDate(this.dates).date)) {
      this.known = { country: this.settings.country, dates: { ...this.dates } };
    }
  }

  handleImport() {
    const current = this.getListedDate(this.dates);
    if (!this.known && this.isAhead(current.date)) this.addNews('announced');
    if (this.known?.country === this.settings.country) {
      const previous = this.getListedDate(this.known.dates);
      const hasChanged =
        previous.key !== current.key || previous.date !== current.date;
      if (
        hasChanged &&
        (this.isAhead(previous.date) || this.isAhead(current.date))
      ) {
        this.addNews('date_changed');
      }
    }
    this.reschedule();
  }

  listScheduled() {
    const { country, reminder_time } = this.settings;
    const toEpochMs = (day, time) =>
      Date.parse(`${day}T${time}:00Z`) - this.offsetMs;
    const theatricalKey = this.dates[`${country} theatrical`]
      ? `${country} theatrical`
      : 'US theatrical';
    const scheduled = Object.entries({ ...COUNTDOWN_DAYS, digital: 0 }).flatMap(
      ([kind, days]) => {
        const dateKey =
          kind === 'digital' ? `${country} digital` : theatricalKey;
        const date = this.dates[dateKey];
        if (!date || !isExactDay(date)) return [];
        const fireAt = toEpochMs(addDays(date, -days), reminder_time);
        const expiresAt = Math.max(
          toEpochMs(addDays(date, 1 - days), '00:00'),
          fireAt + 6 * HOUR_MS,
        );
        return [{ kind, key: `${kind} ${dateKey} ${date}`, fireAt, expiresAt }];
      },
    );
    const saleTime = this.saleTimes[country];
    if (saleTime) {
      scheduled.push({
        kind: 'tickets',
        key: `tickets ${country}`,
        fireAt: saleTime,
        expiresAt: Infinity,
      });
    }
    return scheduled;
  }

  reschedule() {
    const isStillTrue = ({ kind, country }) =>
      this.isEnabled(kind) && country === this.settings.country;
    const isAnnouncementWithdrawn =
      this.news.some(({ kind }) => kind === 'announced') &&
      !(this.isLinked && this.isAhead(this.getListedDate(this.dates).date));
    if (isAnnouncementWithdrawn) this.known = null;
    this.news = this.news.filter(isStillTrue);
    this.rememberDates();

    const pendingKeys = this.pending.map(({ key }) => key);
    this.pending = this.listScheduled().filter(
      ({ kind, key, fireAt }) =>
        this.isEnabled(kind) &&
        !this.sentKeys.has(key) &&
        (fireAt > this.now || pendingKeys.includes(key)),
    );
  }

  deliver() {
    if (!this.isPro) this.settings.reminder_time = '09:00';
    this.reschedule();
    for (const { kind, key, fireAt, expiresAt } of this.pending) {
      if (fireAt > this.now || expiresAt <= this.now) continue;
      this.sentKeys.add(key);
      this.sentKinds.push(kind);
    }
    this.pending = this.pending.filter(({ fireAt }) => fireAt > this.now);
    this.sentKinds.push(...this.news.splice(0).map(({ kind }) => kind));
  }
}
