import {
  addDays,
  type CalendarEntry,
  formatCalendarEntry,
  isExactDay,
} from '@forereel/core';
import ICAL from 'ical.js';
import type { Config } from '../config';
import type { Viewer } from '../http/types';

const CALENDAR_NAME = 'Forereel';
const REFRESH_INTERVAL = 'PT1H';

// RFC 5545 allows 75 bytes per line, and ical.js does not count a continuation's space.
ICAL.foldLength = 74;

/** Creates a jCal (RFC 7265) property without parameters. */
function createProperty(name: string, type: string, value: string) {
  return [name, {}, type, value];
}

/** RFC 5545 requires at least one component, and no calendar app displays this one. */
const UTC_COMPONENT = [
  'vtimezone',
  [createProperty('tzid', 'text', 'UTC')],
  [
    [
      'standard',
      [
        createProperty('dtstart', 'date-time', '1970-01-01T00:00:00'),
        createProperty('tzoffsetfrom', 'utc-offset', '+00:00'),
        createProperty('tzoffsetto', 'utc-offset', '+00:00'),
      ],
      [],
    ],
  ],
];

function createEvent(
  config: Config,
  viewer: Viewer,
  entry: CalendarEntry,
  timestamp: string,
) {
  const summary = `${entry.title} (${formatCalendarEntry(entry, viewer.country)})`;
  const url = `${config.PUBLIC_URL}/open/film/${encodeURIComponent(entry.film_id)}`;
  const properties = [
    createProperty('uid', 'text', `${encodeURIComponent(entry.id)}@forereel`),
    createProperty('dtstamp', 'date-time', timestamp),
    createProperty('dtstart', 'date', entry.date),
    createProperty('dtend', 'date', addDays(entry.date, 1)),
    // RFC 5545 forbids control characters, and ical.js would let a carriage return through.
    createProperty('summary', 'text', summary.replace(/\p{Cc}+/gu, ' ')),
    createProperty('url', 'uri', url),
    createProperty('transp', 'text', 'TRANSPARENT'),
    createProperty('x-microsoft-cdo-alldayevent', 'unknown', 'TRUE'),
  ];
  return ['vevent', properties, []];
}

/** Writes an all-day event for each entry that has an exact day. */
export function formatICalendar(
  config: Config,
  viewer: Viewer,
  entries: CalendarEntry[],
) {
  const properties = [
    createProperty('version', 'text', '2.0'),
    createProperty('prodid', 'text', '-//Forereel//Calendar//EN'),
    createProperty('name', 'unknown', CALENDAR_NAME),
    createProperty('x-wr-calname', 'unknown', CALENDAR_NAME),
    createProperty('refresh-interval', 'duration', REFRESH_INTERVAL),
    createProperty('x-published-ttl', 'unknown', REFRESH_INTERVAL),
  ];
  // jCal times have no fraction of a second.
  const timestamp = viewer.now.toISOString().replace(/\.\d+/, '');
  const events = entries
    .filter(entry => isExactDay(entry.date))
    .map(entry => createEvent(config, viewer, entry, timestamp));
  const components = events.length > 0 ? events : [UTC_COMPONENT];
  return ICAL.stringify(['vcalendar', properties, components]);
}
