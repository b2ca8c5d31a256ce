export const SESSION = {
  token: 'session-token',
  user_id: '0b6f8f0e-7c1d-4a52-9d55-3f0c2a6e1b47',
};

export const FILM = {
  id: 'film',
  title: 'Night Ferry',
  year: 2027,
  status: null,
  release: { date: '2027-02-12', type: 'theatrical', country: 'GB' },
  rating_avg: null,
  poster_url: null,
  poster_thumbnail_url: null,
  poster_color: null,
  theatrical_date: '2027-02-12',
  is_us_fallback: false,
  digital_date: null,
  tickets_on_sale: false,
  has_watch_offers: false,
};

const DIRECTOR = { target_type: 'person', target_id: 'director', name: 'Dana' };

const DEFAULT_BODIES = {
  '/account': {
    user: {
      id: SESSION.user_id,
      email: 'ana@example.com',
      created_at: '2027-01-01T09:00:00.000Z',
    },
    settings: {
      user_id: SESSION.user_id,
      country: 'GB',
      country_source: 'device',
      reminder_time: '09:00',
      timezone: 'UTC',
      reminder_days: [30, 7, 1, 0],
      us_reminders: true,
      services: [],
      alerts: { release: true, tickets: true, rerelease: true, digital: true },
    },
    has_country: true,
    entitlement: { tier: 'free', expires_at: null },
    calendar_url: null,
    can_push: false,
    ticket_countries: ['US'],
  },
  '/sync': {
    server_time: new Date('2027-01-08T12:00:00').toISOString(),
    catalogue_version: '1',
    user_version: '1',
  },
  '/feed': {
    coming_soon: [
      {
        ...FILM,
        reason: 'Because you follow Dana (Director)',
        links: [{ ...DIRECTOR, role: 'director', jobs: [], minor_kind: null }],
        news: null,
      },
    ],
    newly_released: [],
  },
  '/library': {
    follows: [
      { ...DIRECTOR, roles: null, alerts: true, image_url: null, film: null },
    ],
    saved: [],
    saved_offers: [],
    hidden: [],
    updated_at: null,
  },
  '/calendar': { items: [] },
  '/reminders': { items: [] },
  '/alerts': { items: [], unread_count: 0, next_offset: null },
  '/suggestions': { people: [], studios: [] },
  '/films/film': {
    ...FILM,
    country: 'GB',
    synopsis: 'The last crossing.',
    trailer_url: null,
    original_title: null,
    runtime_min: null,
    certification: null,
    rating_votes: null,
    local_dates: [],
    ticket_sales: [],
    ticket_sale: null,
    genres: [],
    studios: [],
    cast: [],
    crew: [],
    re_releases: [],
    watch_offers: [],
    date_history: [],
    reminders: [],
  },
};

/** Answers each path with its entry in `bodies`, its default body, or an empty object. */
export function createMockFetch(bodies = {}) {
  return async (request: Request) => {
    const body =
      { ...DEFAULT_BODIES, ...bodies }[new URL(request.url).pathname] ?? {};
    return new Response(JSON.stringify(body));
  };
}
