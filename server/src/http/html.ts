import escapeHtml from 'escape-html';

interface CardContent {
  heading: string;
  text: string;
  action: { label: string; url: string };
  code?: { label: string; digits: string };
  footnote?: string;
}

/** Renders the branded card of mails and link pages. Mail clients only honour inline styles. */
export function renderCard({
  heading,
  text,
  action,
  code,
  footnote,
}: CardContent) {
  const codeHtml = code
    ? `<p style="margin:28px 0 8px;color:#a3a3a3;font-size:14px">${escapeHtml(code.label)}</p>
       <p style="margin:0;color:#fff;font-size:34px;font-weight:800;letter-spacing:8px">${escapeHtml(code.digits)}</p>`
    : '';
  const footnoteHtml = footnote
    ? `<p style="margin:28px 0 0;color:#a3a3a3;font-size:13px;line-height:1.5">${escapeHtml(footnote)}</p>`
    : '';
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;padding:40px 16px;background:#000;font-family:system-ui,-apple-system,'Segoe UI',Roboto,sans-serif">
  <div role="main" style="max-width:400px;margin:0 auto;padding:32px 24px;border-radius:12px;background:#1a1a1a">
    <p style="margin:0 0 28px;color:#fff;font-size:22px;font-weight:800">Forereel <span style="color:#e50914">&#9679;</span></p>
    <h1 style="margin:0 0 8px;color:#fff;font-size:24px">${escapeHtml(heading)}</h1>
    <p style="margin:0 0 24px;color:#d4d4d4;font-size:16px;line-height:1.5">${escapeHtml(text)}</p>
    <a href="${escapeHtml(action.url)}" style="display:block;padding:15px;border-radius:12px;background:#e50914;color:#fff;font-size:16px;font-weight:700;text-align:center;text-decoration:none">${escapeHtml(action.label)}</a>
    ${codeHtml}${footnoteHtml}
  </div>
</body>
</html>`;
}
