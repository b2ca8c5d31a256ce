import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createPhone, pressButton } from './phone';
import { SESSION } from './responses';

export const EMAIL = 'ana@example.com';
export const FEED_TEXT = 'Coming Soon';
export const SIGN_IN_URL =
  'https://api.forereel.example/auth/link?token=link-token';

export async function launchWelcome(overrides = {}) {
  const phone = await createPhone(overrides);
  phone.server.handlers['POST /auth/verify'] = () => SESSION;
  phone.launchApp();
  await screen.findByLabelText('Email address');
  return phone;
}

export async function requestMail() {
  fireEvent.changeText(await screen.findByLabelText('Email address'), EMAIL);
  await pressButton('Email me a sign-in link');
}

export async function enterCode() {
  fireEvent.changeText(
    await screen.findByLabelText('Six-digit code'),
    '123456',
  );
}

export function openUrl(url: string) {
  return act(async () => {
    for (const [, listener] of jest.mocked(Linking.addEventListener).mock
      .calls) {
      listener({ url });
    }
  });
}
