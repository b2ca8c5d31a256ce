import once from 'lodash/once';

const DURATION_MS = 7000;

const getContainer = once(() => {
  const container = document.body.appendChild(document.createElement('div'));
  container.style.cssText =
    'position:fixed;inset:8px 8px auto;z-index:9999;display:grid;gap:8px;max-width:420px;margin:auto';
  return container;
});

/** Imitates a phone's notification banner. */
export function showBanner(title: string, body: string, onClick?: () => void) {
  const banner = getContainer().appendChild(document.createElement('button'));
  banner.dataset.testid = 'notification';
  banner.style.cssText =
    'padding:12px 16px;border:0;border-radius:18px;background:#f2f2f2;color:#111;font:14px/1.35 system-ui;text-align:left;white-space:pre-line;overflow-wrap:anywhere;box-shadow:0 6px 24px #000;cursor:pointer';
  banner.append(
    Object.assign(document.createElement('strong'), { textContent: title }),
    `\n${body}`,
  );
  banner.onclick = () => {
    banner.remove();
    onClick?.();
  };
  setTimeout(() => banner.remove(), DURATION_MS);
}
