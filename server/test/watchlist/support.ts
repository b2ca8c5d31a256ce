import type { TestServer, TestUser } from '../support/server';

export const FILMS = [
  { id: 'kiln', title: 'The Kiln', year: 2027, imdb_id: 'tt0000001' },
  { id: 'eclat', title: 'Shard', original_title: 'Éclat', year: 2020 },
  { id: 'moth', title: 'Moth, Rising', year: 2019, aliases: '나방|Night Moth' },
  { id: 'delta-old', title: 'Delta', year: 1961 },
  { id: 'delta-a', title: 'Delta', year: 2024, runtime_min: 95 },
  { id: 'delta-b', title: 'Delta', year: 2024 },
  { id: 'delta-c', title: 'Delta', year: 2025 },
  { id: 'untimed', title: 'Far Orchard' },
];

export function requestPreview(
  server: TestServer,
  user: TestUser,
  payload: string | Buffer,
) {
  return server.api.inject({
    method: 'POST',
    url: '/watchlist/preview',
    payload,
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/octet-stream',
    },
  });
}

export async function listSavedIds(user: TestUser) {
  return (await user.get('/library')).saved.map(film => film.id);
}
