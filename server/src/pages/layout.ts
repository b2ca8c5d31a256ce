import escapeHtml from 'escape-html';
import type { Config } from '../config';

export const HTML_TYPE = 'text/html; charset=utf-8';

const STYLE = `
* { box-sizing: border-box }
body { max-width: 680px; margin: 0 auto; padding: 32px 20px; background: #000; color: #d4d4d4;
  font: 16px/1.55 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif; overflow-wrap: break-word }
header { margin-bottom: 32px; color: #fff; font-size: 22px; font-weight: 800 }
header span { color: #e50914 }
h1, h2, dt, label, strong { color: #fff; font-weight: 700 }
h1 { margin: 0; font-size: 28px; line-height: 1.2 }
h2 { margin: 32px 0 8px; font-size: 18px }
a, [role=alert] { color: #ff4d55 }
dl, form { padding: 16px; border-radius: 12px; background: #1a1a1a }
dt:not(:first-child) { margin-top: 16px }
dd { margin: 0 }
dd + dd, footer { color: #a3a3a3; font-size: 14px }
form { display: grid; gap: 12px }
form p { margin: 0 }
input, button { width: 100%; min-height: 50px; padding: 0 12px; border-radius: 12px; color: #fff; font: inherit }
input { border: 1px solid #737373; background: #000 }
button { border: 0; background: #e50914; font-weight: 700; cursor: pointer }
footer { display: flex; flex-wrap: wrap; align-items: center; column-gap: 20px; margin-top: 32px }
footer a { padding: 12px 0; color: inherit }
`;

export interface PageContent {
  title: string;
  /** Markup, in which the caller has escaped all text. */
  bodyHtml: string;
  headHtml?: string;
}

export function renderLink(label: string, url: string) {
  return `<a href="${escapeHtml(url)}">${escapeHtml(label)}</a>`;
}

/** Renders one of the operator's pages, with links to the others. */
export function renderPage(
  config: Config,
  { title, bodyHtml, headHtml = '' }: PageContent,
) {
  const { PUBLIC_URL, TERMS_URL, OPERATOR_NAME, OPERATOR_CONTACT } = config;
  const footerItems = [
    OPERATOR_NAME && `<span>${escapeHtml(OPERATOR_NAME)}</span>`,
    renderLink('Privacy', `${PUBLIC_URL}/privacy`),
    TERMS_URL && renderLink('Terms', TERMS_URL),
    OPERATOR_CONTACT && renderLink('Contact', `mailto:${OPERATOR_CONTACT}`),
  ];
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>${escapeHtml(title)} · Forereel</title>
  <style>${STYLE}</style>
  ${headHtml}
</head>
<body>
  <header>Forereel <span aria-hidden="true">&#9679;</span></header>
  <main>
    <h1>${escapeHtml(title)}</h1>
    ${bodyHtml}
  </main>
  <footer>${footerItems.filter(Boolean).join('')}</footer>
</body>
</html>`;
}
