import { spanInWords } from '@nearlend/rules/counting';
import escapeHtml from 'escape-html';
import { LINK_LIFETIME } from './payout-setup.service.js';

const page = (title, body) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark light">
<link rel="icon" href="data:,">
<title>${title} · Nearlend</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; max-width: 26rem; margin: 12vh auto; padding: 0 24px; }
  mark { background: #fef3c7; color: #78350f; font-weight: 700; font-size: 13px; padding: 4px 10px; border-radius: 6px; }
  button { width: 100%; min-height: 52px; border: 0; border-radius: 12px; background: #4f46e5; color: #fff; font: 700 16px system-ui, sans-serif; cursor: pointer; }
</style>
<main><mark>Test mode</mark><h1>${title}</h1>${body}</main>
</html>`;

export const onboardingPage = (user) =>
  page(
    'Set up payouts',
    `<p>This makes a simulated payout account for <b>${escapeHtml(user.displayName || 'you')}</b>.
     It asks for no bank details, and no real money will move.</p>
     <form method="post"><button>Enable test payouts</button></form>`,
  );

export const DONE_PAGE = page(
  'Payouts are set up',
  '<p>Close this page and go back to Nearlend.</p>',
);

export const EXPIRED_PAGE = page(
  'This link has expired',
  `<p>It works once, for ${spanInWords(LINK_LIFETIME)}. Go back to Nearlend for a new one.</p>`,
);
