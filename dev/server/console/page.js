function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function setChildren(id, children) {
  document.getElementById(id).replaceChildren(...children);
}

async function postCommand(path, body, label) {
  setChildren('status', [`${label}…`]);
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  setChildren('status', [
    response.ok ? `${label}: done` : (await response.json()).message,
  ]);
}

function renderScenario(name) {
  return createElement(
    'button',
    { onclick: () => postCommand('/dev/scenarios', { name }, name) },
    name,
  );
}

function renderSwitch(name, options, selected) {
  const select = createElement(
    'select',
    {
      onchange: () =>
        postCommand('/dev/switches', { [name]: select.value }, name),
    },
    ...options.map(
      option => new Option(option, option, false, option === selected),
    ),
  );
  return createElement('label', {}, name, select);
}

function renderMail({ to, subject, link, html }) {
  return createElement(
    'article',
    {},
    createElement('strong', {}, subject),
    createElement(
      'details',
      {},
      createElement('summary', {}, `To ${to}`),
      createElement('iframe', { srcdoc: html, sandbox: '', title: subject }),
    ),
    createElement(
      'p',
      {},
      createElement('a', { href: link, target: '_blank' }, 'Open the link'),
    ),
  );
}

function renderPush({ title, body, isSilent }) {
  return createElement(
    'article',
    {},
    createElement('strong', {}, title),
    createElement('p', {}, body, isSilent ? ' (silent)' : ''),
  );
}

async function renderPage() {
  const overview = await (await fetch('/dev/overview')).json();
  document.getElementById('app').href = overview.appUrl;
  setChildren('now', [new Date(overview.now).toLocaleString()]);
  setChildren(
    'logins',
    Object.entries(overview.logins).map(([login, label]) =>
      createElement(
        'a',
        { href: `/dev/login/${login}`, target: 'forereel' },
        label,
      ),
    ),
  );
  setChildren(
    'switches',
    Object.entries(overview.switchOptions).map(([name, options]) =>
      renderSwitch(name, options, overview.switches[name]),
    ),
  );
  setChildren('catalogue', overview.catalogueScenarios.map(renderScenario));
  setChildren('clock', overview.clockScenarios.map(renderScenario));
  setChildren('mails', overview.mails.map(renderMail));
  setChildren('pushes', overview.pushes.map(renderPush));
}

new EventSource('/dev/events').onmessage = renderPage;
