import escapeHtml from 'escape-html';
import type { PageContent } from './layout';

const TITLE = 'Delete your account';
const WARNING_HTML = `
  <p>Deleting your Forereel account erases your email address, follows, saved and hidden films, alerts and settings at once and for good.</p>
  <p>It does not cancel a Pro subscription: cancel that in your app store.</p>`;

/** Every step posts back to the page, whose handler tells them apart by their fields. */
function renderForm(fieldsHtml: string, buttonLabel: string, error?: string) {
  return `<form method="post" action="delete-account">
    ${fieldsHtml}
    ${error ? `<p role="alert">${escapeHtml(error)}</p>` : ''}
    <button>${buttonLabel}</button>
  </form>`;
}

export function renderEmailStep(email = '', error?: string): PageContent {
  const fieldsHtml = `
    <label for="email">Email address</label>
    <input id="email" name="email" type="email" autocomplete="email" required value="${escapeHtml(email)}">`;
  return {
    title: TITLE,
    bodyHtml: `${WARNING_HTML}
      ${renderForm(fieldsHtml, 'Email me a code', error)}
      <p>You can also delete it in the app, under Settings. If you chose Hide My Email when you signed in with Apple, enter the address that Apple made for Forereel.</p>`,
  };
}

export function renderCodeStep(email = '', error?: string): PageContent {
  const fieldsHtml = `
    <p>We sent a code to <strong>${escapeHtml(email)}</strong>.</p>
    <input type="hidden" name="email" value="${escapeHtml(email)}">
    <label for="code">Six-digit code</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>`;
  return {
    title: TITLE,
    bodyHtml: `${WARNING_HTML}
      ${renderForm(fieldsHtml, 'Delete my account', error)}
      <p><a href="delete-account">Ask for a new code</a></p>`,
  };
}

export function renderLinkStep(email: string, token: string): PageContent {
  const fieldsHtml = `
    <p>This is the account of <strong>${escapeHtml(email)}</strong>.</p>
    <input type="hidden" name="token" value="${escapeHtml(token)}">`;
  return {
    title: TITLE,
    bodyHtml: WARNING_HTML + renderForm(fieldsHtml, 'Delete my account'),
  };
}

export function renderResult(email: string, wasDeleted: boolean): PageContent {
  const emailHtml = `<strong>${escapeHtml(email)}</strong>`;
  return wasDeleted
    ? {
        title: 'Your account has been deleted',
        bodyHtml: `<p>We have erased the account of ${emailHtml}. The app clears its own copy when it is next opened with a connection.</p>`,
      }
    : {
        title: 'There is nothing to delete',
        bodyHtml: `<p>No Forereel account uses ${emailHtml}.</p>
          <p><a href="delete-account">Try another address</a></p>`,
      };
}
