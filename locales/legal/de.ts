import type { LegalPages } from '@/types/legal';
import type { Company } from '@/types/settings';

import { LICENSES } from './licenses';

export function getGermanPages(company: Company): LegalPages {
  const contactLink = { label: 'E-Mail schreiben', url: `mailto:${company.email}` };
  return {
    notice: [
      { heading: 'Anbieter', text: `${company.name}\n${company.address}` },
      { heading: 'Vertreten durch', text: company.representative },
      { heading: 'Kontakt', text: company.email, link: contactLink },
      { heading: 'Handelsregister', text: company.registration },
      { heading: 'Umsatzsteuer-ID', text: company.vatId },
    ],
    privacy: [
      {
        heading: 'Wer verantwortlich ist',
        text: `${company.name}\n${company.address}\n${company.email}`,
      },
      {
        heading: 'Dein Konto',
        text: 'Für dein Konto speichern wir E-Mail-Adresse, Namen, Kontoart, Sprache und Favoriten (Art. 6 Abs. 1 lit. b DSGVO). Anmeldung, Datenbank und Server stellt Google Firebase bereit, das Daten auch außerhalb der EU verarbeiten kann. Bricht die Verbindung ab, kann Firebase sie mit einer Anfrage an google.com prüfen.',
      },
      {
        heading: 'Bestellung und Zahlung',
        text: 'Das Café sieht deinen Namen, deine Artikel, deine Notiz und die Abholzeit. Deine E-Mail-Adresse sieht es nicht. Du bezahlst auf der Seite von PayPal: PayPal erhält die Artikel und den Betrag, wir speichern die Zahlungsreferenz.',
      },
      {
        heading: 'Dein Standort',
        text: 'Wenn du es erlaubst, nutzen die App und unser Server deine Position, um Cafés und Orte in deiner Nähe zu finden. Die letzte Position wird auf deinem Gerät gespeichert, nicht in deinem Konto. Du kannst stattdessen nach einem Ort suchen.',
      },
      {
        heading: 'Die Karte',
        text: 'Die Karte wird erst nach deiner Einwilligung von Yandex geladen (Art. 6 Abs. 1 lit. a DSGVO). Yandex erhält dann deine IP-Adresse und den Kartenausschnitt und kann beides außerhalb der EU verarbeiten, auch in Russland. Du kannst die Einwilligung jederzeit im Profil widerrufen. Liste und Suche funktionieren auch ohne Karte.',
      },
      {
        heading: 'Fotos in der Speisekarte',
        text: 'Verlinkt ein Café ein eigenes Foto, wird es von dem Server geladen, den das Café gewählt hat. Dieser erhält deine IP-Adresse.',
      },
      {
        heading: 'Bewertungen, Empfehlungen und Auszahlungen',
        text: 'Bewertungen erscheinen ohne deinen Namen. Wenn du ein Café empfiehlst, sieht unser Team deinen Namen und deine Notiz. Für eine Auszahlung übermitteln wir PayPal die E-Mail-Adresse, die du angibst.',
      },
      {
        heading: 'Auf deinem Gerät',
        text: 'Die App speichert Anmeldung, Profil, Warenkorb, letzte Bestellungen und zuletzt gesehene Cafés, damit sie auch bei schlechtem Empfang funktioniert. Beim Abmelden wird all das entfernt. Wir setzen kein Werbe- oder Analyse-Tracking ein.',
      },
      {
        heading: 'Wie lange wir speichern',
        text: 'Bis du dein Konto löschst. Bestellungen, Sterne und Auszahlungsbeträge bleiben danach für Abrechnung und Statistik erhalten, ohne deinen Namen und ohne Verbindung zu deinem Konto.',
      },
      {
        heading: 'Deine Rechte',
        text: 'Du hast das Recht auf Auskunft, Berichtigung, Löschung, Datenübertragbarkeit, Einschränkung der Verarbeitung und Widerspruch sowie auf Beschwerde bei einer Datenschutzbehörde. Im Profil kannst du deine Daten selbst exportieren und dein Konto löschen.',
        link: contactLink,
      },
    ],
    terms: [
      {
        heading: 'Der Dienst',
        text: `Vorbohne wird von ${company.name} betrieben. Du bestellst bei einem Partnercafé, das deine Bestellung zubereitet und für seine Speisekarte und die Allergenangaben verantwortlich ist. Wir nehmen die Zahlung für das Café entgegen.`,
      },
      {
        heading: 'Bestellen und bezahlen',
        text: 'Mit „Zahlungspflichtig bestellen“ bestellst du verbindlich und bezahlst sofort, per PayPal oder mit Guthaben. Die Preise enthalten die Mehrwertsteuer. Eine Bestellung, die nicht innerhalb von 15 Minuten bezahlt ist, wird storniert.',
      },
      {
        heading: 'Abholung',
        text: 'Hol deine Bestellung am selben Tag zur gewählten Zeit ab und zeig deinen Abholcode. Wer den Code hat, kann die Bestellung abholen. Eine fertige Bestellung, die nicht abgeholt wird, wird nicht erstattet.',
      },
      {
        heading: 'Erstattungen',
        text: 'Wenn das Café deine Bestellung ablehnt, keine Bestellungen mehr annimmt oder sie nicht zubereitet, bekommst du alles auf demselben Weg zurück. Deine gesetzlichen Rechte bleiben unberührt.',
      },
      {
        heading: 'Aktionen und Bewertungen',
        text: 'Pro Bestellung gilt eine Aktion, innerhalb ihres Zeitraums. Jede abgeholte Bestellung kannst du einmal bewerten.',
      },
      {
        heading: 'Empfehlungen und Guthaben',
        text: 'Wer ein Café zuerst empfiehlt, erhält die dabei angezeigte Prämie, sobald das Café dabei ist. Guthaben kannst du für Bestellungen nutzen oder dir ab dem angezeigten Mindestbetrag per PayPal auszahlen lassen. Löschst du dein Konto, verfällt dein Guthaben.',
      },
      {
        heading: 'Für Cafés',
        text: 'Jedes Café erhält eine monatliche Abrechnung. Es gibt keine Provision. PayPal-Gebühren, appweite Aktionen und Empfehlungsguthaben tragen wir.',
      },
    ],
    credits: [
      {
        heading: 'Postleitzahlen',
        text: '© OpenStreetMap-Mitwirkende, mit Positionen aus OpenGeoDB (gemeinfrei). Unser Ortsverzeichnis ist daraus abgeleitet und steht unter derselben Lizenz wie OpenStreetMap.',
        link: LICENSES.odbl,
      },
      { heading: 'Städte und Gemeinden', text: 'Abgeleitet aus GeoNames.', link: LICENSES.ccBy },
      {
        heading: 'Stadtteile',
        text: 'Abgeleitet aus den Stationsdaten der Deutschen Bahn.',
        link: LICENSES.ccBy,
      },
      { heading: 'Karte', text: '© Yandex' },
      { heading: 'Bilder der Speisen', text: 'Noto Emoji von Google.', link: LICENSES.apache },
      { heading: 'Schrift', text: 'Figtree von den Figtree Project Authors.', link: LICENSES.ofl },
      { heading: 'Symbole', text: 'Ionicons von Ionic.', link: LICENSES.mit },
    ],
  };
}
