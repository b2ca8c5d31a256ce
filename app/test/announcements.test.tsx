import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { createErrorResponse } from './support/mockServer';
import { createPhone, pressButton } from './support/phone';

const announce = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);

beforeEach(() => announce.mockClear());

function isInLiveRegion(element) {
  if (!element) return false;
  const { accessibilityLiveRegion, 'aria-live': ariaLive } = element.props;
  return (
    [accessibilityLiveRegion, ariaLive].includes('polite') ||
    isInLiveRegion(element.parent)
  );
}

/** VoiceOver needs an announcement. TalkBack needs a live region, and would repeat an announcement. */
async function expectAnnouncement(text: string) {
  expect(isInLiveRegion(await screen.findByText(text))).toBe(true);
  const calls = announce.mock.calls.filter(([message]) =>
    message.includes(text),
  );
  expect(calls).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
}

test('a snackbar is announced', async () => {
  await (await createPhone()).launchSignedIn();
  await pressButton('Hide Night Ferry');
  await expectAnnouncement('Night Ferry hidden');
});

test('a page that fails to load is announced', async () => {
  const phone = await createPhone();
  phone.server.handlers['GET /films/film'] = () =>
    createErrorResponse('not_found', 'No such film.');
  await phone.launchSignedIn();
  await pressButton(/Because you follow Dana/);
  await expectAnnouncement('No such film.');
});

test('a form error is announced', async () => {
  (await createPhone()).launchApp();
  await pressButton('Email me a sign-in link');
  await expectAnnouncement((await screen.findByRole('alert')).props.children);
});
