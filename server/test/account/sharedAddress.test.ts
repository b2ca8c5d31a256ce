import { expect, test } from 'vitest';
import { createWrongCode, EMAIL, setUpMailServer } from './support';

// Sign-in routes then allow one request a minute.
const { post, requestMail } = await setUpMailServer({
  RATE_LIMIT_PER_MINUTE: '5',
});

test('only a valid link passes once the client address has used up its rate limit', async () => {
  const { code, token } = await requestMail();
  const wrongGuess = { email: EMAIL, code: createWrongCode(code) };
  const statusCodes = [];
  for (const body of [wrongGuess, wrongGuess, { token: 'guess' }, { token }]) {
    statusCodes.push((await post('/auth/verify', body)).statusCode);
  }
  expect(statusCodes).toEqual([400, 429, 429, 200]);
});
