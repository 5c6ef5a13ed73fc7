import type { TFunction } from 'i18next';

import { formatEuros } from '@/lib/money';
import { getLineTotalCents, getPayPalCents } from '@/lib/pricing';
import type { orderTexts } from '@/locales/en/orders';
import type { MailMessage } from '@/types/mail';
import type { Order, OrderLine } from '@/types/order';
import type { Language } from '@/types/user';

function formatLine(line: OrderLine, language: Language): string {
  const description = [line.nameSnapshot, ...line.options.map(({ label }) => label)].join(', ');
  return `${line.quantity} × ${description}: ${formatEuros(getLineTotalCents(line), language)}`;
}

export function buildConfirmationMail(
  order: Order,
  t: TFunction,
  language: Language,
): Omit<MailMessage, 'to'> {
  const { cafe } = order;
  const paypalCents = getPayPalCents(order);
  const getText = (key: keyof typeof orderTexts.orderMail): string =>
    t(`orderMail.${key}`, { replace: { ...order, cafeName: cafe.name, paypalCents } });

  const paragraphs = [
    [getText('greeting')],
    [getText('confirmation'), `${cafe.name}, ${cafe.street}, ${cafe.postcode} ${cafe.city}`],
    [getText('pickupCode')],
    order.lines.map((line) => formatLine(line, language)),
    [
      order.discountCents > 0 && getText('discount'),
      getText('total'),
      order.creditCents > 0 && getText('credit'),
      paypalCents > 0 && getText('paypal'),
    ].filter(Boolean),
    [getText('closing')],
  ];
  return {
    subject: getText('subject'),
    text: paragraphs.map((lines) => lines.join('\n')).join('\n\n'),
  };
}
