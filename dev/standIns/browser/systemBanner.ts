const BANNER_ID = 'system-banner';
const BANNER_DURATION_MS = 6000;

const BANNER_CSS = `
  position: fixed; top: 8px; inset-inline: 8px; z-index: 100000;
  width: calc(100% - 16px); max-width: 380px; margin-inline: auto; padding: 12px 16px;
  display: grid; gap: 2px; border: 0; border-radius: 18px; cursor: pointer;
  background: #26302B; color: #FFFFFF; box-shadow: 0 8px 24px #00000040;
  font: 14px/20px 'Roboto Variable', system-ui, sans-serif; text-align: start;
`;

function createTextLine(tagName: 'strong' | 'span', text: string): HTMLElement {
  const line = document.createElement(tagName);
  line.dir = 'auto';
  line.textContent = text;
  return line;
}

export function removeBanner(): void {
  document.getElementById(BANNER_ID)?.remove();
}

interface BannerOptions {
  title: string;
  body: string;
  onTap?: () => void;
}

/** Stands in for what the operating system draws above the app, such as a notification. */
export function showBanner({ title, body, onTap }: BannerOptions): void {
  removeBanner();
  const banner = document.createElement('button');
  banner.id = BANNER_ID;
  banner.dataset.testid = BANNER_ID;
  banner.style.cssText = BANNER_CSS;
  banner.append(createTextLine('strong', title), createTextLine('span', body));
  banner.addEventListener('click', () => {
    banner.remove();
    onTap?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
