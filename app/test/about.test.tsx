import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createPhone, expectText } from './support/phone';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

async function openScreen(path: string) {
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce(`forereel://${path}`);
  const { server, launchApp, launchSignedIn } = await createPhone();
  server.handlers['GET /about'] = () => ({
    operator_name: 'Reels Ltd',
    operator_contact: 'help@example.com',
    terms_url: 'https://example.com/terms',
    catalogue_credit: 'From the archive',
  });
  await (path === 'sign-in' ? launchApp() : launchSignedIn());
}

test.each(['sign-in', 'pro', 'settings'])(
  'the %s screen links to the privacy policy and the terms',
  async path => {
    await openScreen(path);
    fireEvent.press(await screen.findByText('Privacy policy'));
    fireEvent.press(await screen.findByText('Terms of use'));
    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
      ['https://api.forereel.example/privacy'],
      ['https://example.com/terms'],
    ]);
  },
);

test("About shows the version and the operator's details", async () => {
  await openScreen('settings');
  for (const text of [
    'Version 1.2.3',
    'Run by Reels Ltd',
    'help@example.com',
    'From the archive',
  ]) {
    await expectText(text);
  }
});
