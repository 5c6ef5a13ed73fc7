import escapeHtml from 'escape-html';

import { toCents } from '@/functions/src/paypal/amounts';
import { formatEuros } from '@/lib/money';

import type { OrderRecord } from './state';

const TEXTS = {
  en: {
    title: 'PayPal test payment',
    notice: 'Local stand-in. No money moves.',
    discount: 'Discount and credit',
    approve: 'Approve payment',
    decline: 'Decline payment',
    cancel: 'Cancel and return',
  },
  de: {
    title: 'PayPal-Testzahlung',
    notice: 'Lokale Simulation. Es fließt kein Geld.',
    discount: 'Rabatt und Guthaben',
    approve: 'Zahlung bestätigen',
    decline: 'Zahlung ablehnen',
    cancel: 'Abbrechen und zurück',
  },
};

const STYLES = `
  * { box-sizing: border-box; margin: 0; }
  body { font: 16px/1.4 system-ui, sans-serif; color: #14213d; background: #f1f4f9; padding: 24px 16px; }
  main { max-width: 420px; margin: auto; padding: 24px; background: #fff; border-radius: 20px;
    box-shadow: 0 8px 30px #14213d1a; overflow-wrap: anywhere; }
  h1 { font-size: 20px; color: #123a8c; }
  p { color: #55607a; font-size: 14px; }
  .total { margin-top: 24px; font-size: 40px; font-weight: 800; color: inherit; }
  ul { margin: 16px 0 24px; padding: 0; }
  li { display: flex; justify-content: space-between; gap: 16px; padding: 10px 0; border-top: 1px solid #e3e8f1; }
  li b { white-space: nowrap; }
  form { display: grid; gap: 10px; }
  button { min-height: 50px; border: 2px solid transparent; border-radius: 25px; font: inherit;
    font-weight: 700; color: #123a8c; background: none; cursor: pointer; }
  button:active { opacity: 0.7; }
  [value=approve] { color: #fff; background: #123a8c; }
  [value=decline] { color: #b3261e; border-color: currentColor; }
`;

export function renderApprovalPage({ unit, experience }: OrderRecord): string {
  const language = experience.locale.startsWith('de') ? 'de' : 'en';
  const texts = TEXTS[language];
  const renderRow = (label: string, cents: number): string =>
    `<li><span>${escapeHtml(label)}</span><b>${formatEuros(cents, language)}</b></li>`;

  const rows = unit.items.map(({ name, quantity, unit_amount: price }) =>
    renderRow(`${quantity} × ${name}`, toCents(price.value) * Number(quantity)),
  );
  const { discount } = unit.amount.breakdown;
  if (discount) rows.push(renderRow(texts.discount, -toCents(discount.value)));

  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${texts.title}</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <main>
      <h1>${texts.title}</h1>
      <p>${texts.notice}</p>
      <p class="total">${formatEuros(toCents(unit.amount.value), language)}</p>
      <p>${escapeHtml(experience.brand_name)} · ${escapeHtml(unit.description)}</p>
      <ul>${rows.join('')}</ul>
      <form method="post">
        <button name="action" value="approve">${texts.approve}</button>
        <button name="action" value="decline">${texts.decline}</button>
        <button name="action" value="cancel">${texts.cancel}</button>
      </form>
    </main>
  </body>
</html>`;
}
