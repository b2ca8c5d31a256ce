import escapeHtml from 'escape-html';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import type { Api } from '../http/types';
import { HTML_TYPE, renderLink, renderPage } from './layout';
import { STORED_DATA } from './privacyStoredData';

function renderPolicy({ PUBLIC_URL, OPERATOR_NAME, OPERATOR_CONTACT }: Config) {
  const storedDataHtml = STORED_DATA.map(
    ({ title, description, retention }) =>
      `<dt>${title}</dt><dd>${description}</dd><dd>${retention}</dd>`,
  ).join('');
  const operatorHtml = OPERATOR_NAME
    ? `Forereel is run by ${escapeHtml(OPERATOR_NAME)}.`
    : '';
  const contactHtml = OPERATOR_CONTACT
    ? `<p>To ask about your data, get a copy or have it corrected, write to ${renderLink(OPERATOR_CONTACT, `mailto:${OPERATOR_CONTACT}`)}.</p>`
    : '';
  return `
    <p>${operatorHtml} We store what we need to tell you about the films you follow. The app has no advertising and no tracking, and does not read your location or contacts.</p>

    <h2>What we store, and for how long</h2>
    <dl>${storedDataHtml}</dl>
    <p>Records whose time is up are erased once a day. Your IP address is held in memory to limit requests, and Forereel writes neither it nor your email address to its logs.</p>

    <h2>On your phone</h2>
    <p>The app keeps your account details, lists, recent searches and the pages you opened, so that it works offline. Signing out removes them, and keeps only a change or purchase that has not reached us yet. Pictures, and a file that you export, stay in the app’s cache until your phone clears it.</p>
    <p>We do not store what you search for, or a list file that you import.</p>

    <h2>Who else handles it</h2>
    <ul>
      <li>Our mail provider delivers the emails that you ask for.</li>
      <li>Apple or Google carries each notification to your phone, and takes the payment for Pro. We never see your payment details.</li>
      <li>Apple confirms who you are if you use Sign in with Apple.</li>
      <li>Google’s Firebase Crashlytics receives a report when the app fails: the error, details of the phone and its system, and an id of the installation, without your email address.</li>
    </ul>

    <h2>Your choices</h2>
    <p>Settings in the app exports your follows and lists, and deletes your account. You can also ${renderLink('delete your account on the web', `${PUBLIC_URL}/delete-account`)}. Deleting erases your records from our database at once, except what is said above about Sign in with Apple. A backup made earlier holds them until it is replaced.</p>
    ${contactHtml}`;
}

export function registerPrivacyPage(api: Api, { config }: ServerContext) {
  const page = renderPage(config, {
    title: 'Privacy policy',
    bodyHtml: renderPolicy(config),
  });
  api.get(
    '/privacy',
    { schema: { summary: 'The privacy policy' } },
    (_request, reply) => reply.type(HTML_TYPE).send(page),
  );
}
