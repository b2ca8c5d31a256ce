import { formatDate, getLastDay } from '@forereel/core';
import { expect } from 'vitest';

const COUNTRY_NAMES = { US: 'the US', FR: 'France', GB: 'the United Kingdom' };
const FORMATS = ['IMAX', '70 mm'];

/**
 * A user who learns only from the text of alerts and from the film's page. It shares nothing
 * with the planner. Each subject is a set of statements, such as "2027-03-05 US" or "IMAX".
 */
export class InboxReader {
  readIds = new Set();
  country = null;

  /** `dates` lists every date that a history can use. */
  constructor(dates) {
    this.dates = dates;
    this.forgetFilm();
  }

  setCountry(country) {
    if (country === this.country) return;
    this.country = country;
    this.forgetFilm();
  }

  forgetFilm() {
    // Each maps a statement to whether an alert made it.
    this.beliefs = {
      cinema: new Map(),
      digital: new Map(),
      rerelease: new Map(),
      tickets: new Map(),
    };
  }

  parseDate(text) {
    const locale = { country: this.country, today: '2027' };
    const date = this.dates.find(candidate =>
      new RegExp(
        `\\b${formatDate(candidate, locale, { weekday: false })}\\b`,
      ).test(text),
    );
    expect(date, text).toBeDefined();
    return date;
  }

  parseRelease(text) {
    const country = Object.keys(COUNTRY_NAMES).find(code =>
      text.includes(`in ${COUNTRY_NAMES[code]}`),
    );
    return `${this.parseDate(text)} ${country ?? this.country}`;
  }

  addStatement(subject, statement) {
    expect(
      this.beliefs[subject].get(statement),
      `said twice: ${subject} ${statement}`,
    ).not.toBe(true);
    if (subject === 'cinema' || subject === 'digital') {
      this.beliefs[subject].clear();
    }
    this.beliefs[subject].set(statement, true);
  }

  removeStatement(subject, statement) {
    expect(
      this.beliefs[subject].delete(statement),
      `corrected but never shown: ${subject} ${statement}`,
    ).toBe(true);
  }

  readDateNews({ headline, detail }) {
    const subject = headline.includes('digital') ? 'digital' : 'cinema';
    const [note, remainingDate] = detail.split(' · ');
    if (note.startsWith('Was')) {
      this.removeStatement(subject, this.parseRelease(note));
    }
    if (headline.includes('no longer has a local')) {
      this.addStatement(subject, this.parseRelease(remainingDate));
    } else if (!headline.includes('no longer')) {
      this.addStatement(subject, this.parseRelease(headline));
    }
  }

  readAlert(alert) {
    const { kind, headline, detail } = alert;
    if (/cancelled|no longer listed/.test(headline)) {
      for (const subject of ['cinema', 'digital', 'rerelease']) {
        this.beliefs[subject].clear();
      }
    } else if (kind === 'announced' || kind === 'date_changed') {
      this.readDateNews(alert);
    } else if (headline.includes('will not return')) {
      this.removeStatement(kind, this.parseDate(headline));
    } else if (kind === 'rerelease') {
      if (detail.startsWith('Was')) {
        this.removeStatement(kind, this.parseDate(detail));
      }
      this.addStatement(kind, this.parseDate(headline));
    } else if (kind === 'tickets') {
      this.addStatement(
        kind,
        FORMATS.find(format => headline.includes(format)) ?? '',
      );
    }
  }

  /** Reads the alerts that are new in `inbox`, oldest first, and returns them. */
  readInbox(inbox) {
    const alerts = inbox.filter(({ id }) => !this.readIds.has(id)).reverse();
    for (const alert of alerts) {
      this.readAlert(alert);
      this.readIds.add(alert.id);
    }
    expect(inbox, 'an alert left the inbox').toHaveLength(this.readIds.size);
    return alerts;
  }

  listPageStatements(subject, page) {
    const {
      release = null,
      digital_date,
      local_dates = [],
      ticket_sales = [],
    } = page;
    const believed = [...this.beliefs[subject].keys()];
    if (subject === 'rerelease') {
      return local_dates
        .filter(({ type }) => type === subject)
        .map(({ date }) => date);
    }
    // No alert says that a sale has ended.
    if (subject === 'tickets') {
      return [
        ...believed,
        ...ticket_sales
          .filter(sale => sale.is_open)
          .map(sale => sale.format ?? ''),
      ];
    }
    if (subject === 'digital' && digital_date) {
      return [`${digital_date} ${this.country}`];
    }
    if (!release) return [];
    if ((release.type === 'digital') === (subject === 'digital')) {
      return [`${release.date} ${release.country}`];
    }
    // The page says nothing about a foreign date that comes later in the listing order.
    const order = [
      `cinema ${this.country}`,
      'cinema US',
      `digital ${this.country}`,
      'digital US',
      'cinema',
      'digital',
    ];
    const getRank = name => order.findIndex(prefix => name.startsWith(prefix));
    const listedRank = getRank(
      `${subject === 'cinema' ? 'digital' : 'cinema'} ${release.country}`,
    );
    return believed.filter(statement => {
      const country = statement.slice(-2);
      return (
        country !== this.country &&
        getRank(`${subject} ${country}`) > listedRank
      );
    });
  }

  expectAgreement(subject, page, today) {
    const isAhead = statement =>
      subject === 'tickets' || getLastDay(statement.split(' ')[0]) >= today;
    expect(
      new Set([...this.beliefs[subject].keys()].filter(isAhead)),
      subject,
    ).toEqual(new Set(this.listPageStatements(subject, page).filter(isAhead)));
  }

  readPage(page) {
    for (const [subject, beliefs] of Object.entries(this.beliefs)) {
      this.beliefs[subject] = new Map(
        this.listPageStatements(subject, page).map(statement => [
          statement,
          beliefs.get(statement) ?? false,
        ]),
      );
    }
  }
}
