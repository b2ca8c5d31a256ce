import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFilmFollow, createFollow } from '@/store/writes';
import { createFilm, serveFeed, serveFields } from './support/lists';
import { dropConnection, stallRequest } from './support/mockServer';
import {
  advanceTime,
  createPhone,
  expectText,
  pressButton,
} from './support/phone';
import { FILM } from './support/responses';

const NAMES = ['Alpha', 'Beta', 'Gamma'];
const FILMS = NAMES.map(name => createFilm(name));
const createFollows = type =>
  NAMES.map(name => createFollow(type, name, name, null));

/** Writes get no answer, so every screen shows the outbox's result. */
async function launchWithLists(films, libraryFields = {}) {
  const phone = await createPhone();
  serveFeed(phone.server, films, libraryFields);
  await phone.launchSignedIn();
  await advanceTime(1000);
  phone.server.handlers['*'] = stallRequest;
  return phone;
}

async function openLibrary(segment: string) {
  fireEvent.press(await screen.findByText('Library'));
  fireEvent.press(await screen.findByText(segment));
}

function listRowNames(verb: string) {
  return screen
    .queryAllByRole('button', {
      name: new RegExp(`^${verb} (${NAMES.join('|')})$`),
    })
    .map(button => button.props.accessibilityLabel.split(' ')[1]);
}

describe.each([
  { verb: 'Hide', segment: null, libraryFields: {} },
  { verb: 'Unsave', segment: 'Saved', libraryFields: { saved: FILMS } },
  { verb: 'Unhide', segment: 'Hidden', libraryFields: { hidden: FILMS } },
  {
    verb: 'Following',
    segment: 'Following',
    libraryFields: { follows: createFollows('person') },
  },
])('after $verb on the first row', ({ verb, segment, libraryFields }) => {
  beforeEach(async () => {
    await launchWithLists(segment ? [] : FILMS, libraryFields);
    if (segment) await openLibrary(segment);
    await pressButton(`${verb} Alpha`);
  });

  test('a tap 150 ms later spares the next row, and Undo restores the list', async () => {
    await advanceTime(150);
    await pressButton(`${verb} Beta`);
    expect(listRowNames(verb)).toEqual(['Beta', 'Gamma']);
    await pressButton('Undo');
    expect(listRowNames(verb)).toEqual(NAMES);
  });

  test('a tap half a second later changes the next row', async () => {
    await advanceTime(500);
    await pressButton(`${verb} Beta`);
    expect(listRowNames(verb)).toEqual(['Gamma']);
  });
});

test('quick saves of two rows both count, since no row moves', async () => {
  await launchWithLists(FILMS);
  await pressButton('Save Alpha');
  await pressButton('Save Beta');
  expect(listRowNames('Unsave')).toEqual(['Alpha', 'Beta']);
});

test('two changes of a toggle in one instant are sent with increasing times', async () => {
  const { server } = await launchWithLists([]);
  await pressButton('Settings');
  fireEvent.press(await screen.findByText('Re-releases'));
  await advanceTime(100);
  fireEvent.press(screen.getByText('Re-releases'));
  await advanceTime(20_000);
  const [first, second] = server
    .listRequests('PUT /settings')
    .map(({ body }) => Date.parse(body.updated_at));
  expect(second).toBeGreaterThan(first);
});

test('a change of a toggle without a reply is not called unsaved', async () => {
  const { server } = await launchWithLists([]);
  server.handlers['*'] = dropConnection;
  await pressButton('Settings');
  fireEvent.press(await screen.findByText('Re-releases'));
  await expectText(/may not have been saved/);
});

test('Undo puts a follow back in its place', async () => {
  await launchWithLists([], { follows: createFollows('person') });
  await openLibrary('Following');
  await pressButton('Following Beta');
  await pressButton('Undo');
  expect(listRowNames('Following')).toEqual(NAMES);
});

test("Undo of a film's unfollow leaves the film hidden", async () => {
  await launchWithLists([], {
    follows: [createFilmFollow(FILMS[0])],
    hidden: [FILMS[0]],
  });
  await openLibrary('Following');
  await pressButton('Following Alpha');
  await pressButton('Undo');
  fireEvent.press(screen.getByText('Hidden'));
  expect(listRowNames('Unhide')).toEqual(['Alpha']);
});

test("Undo sends the follow's roles and alerts as a restore", async () => {
  const options = { roles: ['director'], alerts: false };
  const { server } = await launchWithLists([], {
    follows: [{ ...createFollows('person')[0], ...options }],
  });
  delete server.handlers['*'];
  await openLibrary('Following');
  await pressButton('Following Alpha');
  await pressButton('Undo');
  await advanceTime(100);
  expect(server.listRequests('POST /follows')).toMatchObject([
    { body: { ...options, restore: true } },
  ]);
});

describe('an unfollow over the free limit', () => {
  beforeEach(async () => {
    await launchWithLists([], { follows: createFollows('studio') });
    await openLibrary('Following');
    await pressButton('Following Alpha');
    await expectText('Unfollow Alpha?');
  });

  test('can be declined', async () => {
    await pressButton('Keep following');
    expect(listRowNames('Following')).toEqual(NAMES);
  });

  test('offers no Undo once confirmed', async () => {
    await pressButton('Unfollow');
    expect(listRowNames('Following')).toEqual(['Beta', 'Gamma']);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('is followed by one at the limit that needs no question', async () => {
    await pressButton('Unfollow');
    await advanceTime(1000);
    await pressButton('Following Beta');
    await pressButton('Undo');
    expect(listRowNames('Following')).toEqual(['Beta', 'Gamma']);
  });
});

describe('saving a film from its page', () => {
  const NOTICE = /sends no cinema alerts/;
  const CREDIT = {
    person_id: 'Dana',
    name: 'Dana',
    photo_url: null,
    role: 'actor',
    jobs: [],
    characters: [],
    character: null,
    minor_kind: null,
    is_key: true,
  };

  async function saveFilm(cast, followFields = {}) {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValueOnce('forereel://film/film');
    const { server, launchSignedIn } = await createPhone();
    serveFeed(server, [], {
      follows: [
        { ...createFollow('person', 'Dana', 'Dana', null), ...followFields },
      ],
    });
    serveFields(server, '/films/film', { cast });
    await launchSignedIn();
    await pressButton(`Save ${FILM.title}`);
    return server;
  }

  test('offers Follow when no follow links it', async () => {
    const server = await saveFilm([]);
    await expectText(NOTICE);
    await pressButton('Follow');
    await advanceTime(100);
    expect(server.listRequests('POST /follows')).toMatchObject([
      { body: { target_id: FILM.id } },
    ]);
  });

  test('says nothing of alerts when a follow links it', async () => {
    await saveFilm([CREDIT]);
    await expectText(`${FILM.title} saved to your library`);
  });

  test.each([
    ['a minor credit', { minor_kind: 'thanks' }, {}],
    ['a role that is not followed', {}, { roles: ['director'] }],
    ['a follow that is Feed only', {}, { alerts: false }],
  ])(
    'says that it sends no alerts despite %s',
    async (_name, creditFields, followFields) => {
      await saveFilm([{ ...CREDIT, ...creditFields }], followFields);
      await expectText(NOTICE);
    },
  );
});
