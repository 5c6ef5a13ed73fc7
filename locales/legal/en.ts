import type { LegalPages } from '@/types/legal';
import type { Company } from '@/types/settings';

import { LICENSES } from './licenses';

export function getEnglishPages(company: Company): LegalPages {
  const contactLink = { label: 'Write an e-mail', url: `mailto:${company.email}` };
  return {
    notice: [
      { heading: 'Provider', text: `${company.name}\n${company.address}` },
      { heading: 'Represented by', text: company.representative },
      { heading: 'Contact', text: company.email, link: contactLink },
      { heading: 'Commercial register', text: company.registration },
      { heading: 'VAT identification number', text: company.vatId },
    ],
    privacy: [
      {
        heading: 'Who is responsible',
        text: `${company.name}\n${company.address}\n${company.email}`,
      },
      {
        heading: 'Your account',
        text: 'To run your account we store your e-mail address, name, account type, language and favourites (Art. 6(1)(b) GDPR). Sign-in, database and servers are provided by Google Firebase, which may also process data outside the EU. If the connection fails, Firebase may test it with a request to google.com.',
      },
      {
        heading: 'Orders and payment',
        text: 'The café sees your name, your items, your note and the pickup time. It does not see your e-mail address. You pay on PayPal’s own page: PayPal receives the items and the amount, and we store its payment reference.',
      },
      {
        heading: 'Your location',
        text: 'If you allow it, the app and our server use your position to find cafés and places near you. The last position is saved on your device, and not in your account. You can search for a place instead.',
      },
      {
        heading: 'The map',
        text: 'The map loads from Yandex only after you agree (Art. 6(1)(a) GDPR). Yandex then receives your IP address and the area you view, and may process them outside the EU, including in Russia. You can withdraw your consent in your profile at any time. The list and the search work without the map.',
      },
      {
        heading: 'Menu photos',
        text: 'If a café links a photo of its own, it loads from the server that the café chose, which receives your IP address.',
      },
      {
        heading: 'Ratings, recommendations and payouts',
        text: 'Ratings appear without your name. When you recommend a café, our team sees your name and your note. For a payout we send PayPal the e-mail address that you enter.',
      },
      {
        heading: 'On your device',
        text: 'The app saves your sign-in, profile, cart, recent orders and recently viewed cafés, so that it works with poor reception. Signing out removes them. We use no advertising or analytics tracking.',
      },
      {
        heading: 'How long we keep data',
        text: 'Until you delete your account. Orders, star ratings and payout amounts then remain for the accounts and statistics, without your name or any link to your account.',
      },
      {
        heading: 'Your rights',
        text: 'You have the right to access, correct, erase and transfer your data, to restrict or object to its processing, and to complain to a data protection authority. In your profile you can export your data and delete your account yourself.',
        link: contactLink,
      },
    ],
    terms: [
      {
        heading: 'The service',
        text: `Vorbohne is run by ${company.name}. You order from a partner café, which prepares your order and is responsible for its menu and allergen information. We collect the payment for the café.`,
      },
      {
        heading: 'Ordering and paying',
        text: 'You place a binding order with “Order with obligation to pay” and pay straight away, by PayPal or with credit. Prices include VAT. An order that is not paid within 15 minutes is cancelled.',
      },
      {
        heading: 'Pickup',
        text: 'Collect your order on the same day at the time you chose, and show your pickup code. Anyone with the code can collect the order. An order that is ready and is not collected is not refunded.',
      },
      {
        heading: 'Refunds',
        text: 'If the café rejects your order, stops accepting orders or does not prepare it, you get everything back the way you paid. Your statutory rights are not affected.',
      },
      {
        heading: 'Promotions and ratings',
        text: 'One promotion applies per order, within its dates. You can rate each collected order once.',
      },
      {
        heading: 'Recommendations and credit',
        text: 'The first person to recommend a café earns the reward shown at that time, once the café has joined. You can spend credit on orders or have it paid out by PayPal from the minimum shown. Unspent credit is lost when you delete your account.',
      },
      {
        heading: 'For cafés',
        text: 'Each café gets a monthly statement of what it is owed. There is no commission. We bear PayPal’s fees, app-wide promotions and referral credit.',
      },
    ],
    credits: [
      {
        heading: 'Postcodes',
        text: '© OpenStreetMap contributors, with positions from OpenGeoDB (public domain). Our table of places adapts these sources and is under the same licence as OpenStreetMap.',
        link: LICENSES.odbl,
      },
      { heading: 'Towns and cities', text: 'Adapted from GeoNames.', link: LICENSES.ccBy },
      {
        heading: 'Districts',
        text: 'Adapted from the station data of Deutsche Bahn.',
        link: LICENSES.ccBy,
      },
      { heading: 'Map', text: '© Yandex' },
      { heading: 'Food pictures', text: 'Noto Emoji by Google.', link: LICENSES.apache },
      { heading: 'Typeface', text: 'Figtree by the Figtree Project Authors.', link: LICENSES.ofl },
      { heading: 'Icons', text: 'Ionicons by Ionic.', link: LICENSES.mit },
    ],
  };
}
