export const PAYPAL_BASE_URLS = {
  sandbox: 'https://api-m.sandbox.paypal.com',
  live: 'https://api-m.paypal.com',
};

/** Returns the trimmed values, or throws an error that names every missing setting. */
export function requireSettings<Name extends string>(
  settings: Record<Name, string | undefined>,
): Record<Name, string> {
  const entries = Object.entries<string | undefined>(settings).map(
    ([name, value]) => [name, value?.trim()] as const,
  );
  const missingNames = entries.filter(([, value]) => !value).map(([name]) => name);
  if (missingNames.length > 0) throw new Error(`Missing settings: ${missingNames.join(', ')}`);
  return Object.fromEntries(entries) as Record<Name, string>;
}

/** Returns the origin without a trailing slash, or throws an error that names the setting. */
export function parseOriginSetting(name: string, value: string): string {
  const origin = /^(https?:\/\/[^\s/?#]+)\/?$/i.exec(value)?.[1];
  if (!origin) throw new Error(`${name} must be an origin such as https://example.com: "${value}"`);
  return origin.toLowerCase();
}

export function getYandexScriptUrl(apiKey: string): string {
  return `https://api-maps.yandex.ru/v3/?apikey=${encodeURIComponent(apiKey)}&lang=en_US`;
}
