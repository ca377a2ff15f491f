import type { Response } from 'express';
import type { TopupStage } from '../../db/schema/payments.js';

interface PageContent {
  tone: keyof typeof ICON_PATHS;
  title: string;
  message: string;
}

const ICON_PATHS = {
  success: 'M20 6 9 17l-5-5',
  pending: 'M12 7v5l3 2M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20',
  failure: 'M18 6 6 18M6 6l12 12',
};

const NOT_CHARGED = 'You were not charged.';

/** The URL needs no session, so the page names no amount and no member. */
const CONTENT_BY_STAGE: Record<TopupStage, PageContent> = {
  awaiting_approval: {
    tone: 'pending',
    title: 'Payment not confirmed yet',
    message: 'If you have paid, your wallet will update by itself.',
  },
  capturing: {
    tone: 'pending',
    title: 'Confirming your payment',
    message: "Your wallet will update by itself. You don't need to pay again.",
  },
  credited: {
    tone: 'success',
    title: 'Payment received',
    message: 'The funds are in your wallet.',
  },
  declined: { tone: 'failure', title: "The payment didn't go through", message: NOT_CHARGED },
  cancelled: { tone: 'failure', title: 'Payment cancelled', message: NOT_CHARGED },
  expired: { tone: 'failure', title: 'This payment has expired', message: NOT_CHARGED },
};

const STYLES = `
  body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: #F3F5F7; color: #0F1F29; font: 15px/1.45 system-ui, sans-serif; text-align: center; }
  main { max-width: 320px; padding: 24px; }
  svg { width: 40px; padding: 24px; border-radius: 50%; fill: none; stroke: currentColor; stroke-width: 2.25; stroke-linecap: round; stroke-linejoin: round; }
  h1 { margin: 20px 0 8px; font-size: 22px; letter-spacing: -.5px; }
  p { margin: 4px 0; color: #52646F; }
  .success { background: #E2F5EA; color: #12703F; }
  .pending { background: #FEF3D9; color: #7A4E00; }
  .failure { background: #FDEAE8; color: #B8291F; }
  @media (prefers-color-scheme: dark) {
    body { background: #08151C; color: #F1F6F8; }
    p { color: #A5B8C2; }
    .success { background: #123526; color: #6FD9A0; }
    .pending { background: #382C0F; color: #F8D283; }
    .failure { background: #431D1B; color: #FF9C92; }
  }`;

export function renderReturnPage(stage: TopupStage): string {
  const { tone, title, message } = CONTENT_BY_STAGE[stage];
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Spotlot</title>
  <style>${STYLES}</style>
  <main>
    <svg class="${tone}" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[tone]}"/></svg>
    <h1>${title}</h1>
    <p>${message}</p>
    <p>You can return to Spotlot.</p>
  </main>
</html>`;
}

/** A checkout can end inside a frame. The page has no script or control, so framing is harmless. */
export function allowFraming(response: Response): void {
  response.removeHeader('X-Frame-Options');
  response.setHeader('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'");
}
