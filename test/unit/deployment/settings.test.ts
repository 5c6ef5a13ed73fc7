import { parseOriginSetting, requireSettings } from '@/lib/settings';

test('names every missing or blank setting', () => {
  expect(() => requireSettings({ FIRST: undefined, SECOND: 'set', THIRD: ' ' })).toThrow(
    'Missing settings: FIRST, THIRD',
  );
});

test('trims the values', () => {
  expect(requireSettings({ SECRET: ' value\n' })).toEqual({ SECRET: 'value' });
});

test('normalizes an origin', () => {
  expect(parseOriginSetting('URL', 'https://App.Example.com/')).toBe('https://app.example.com');
});

test.each(['app.example.com', 'https://example.com/app'])('refuses %s as an origin', (value) => {
  expect(() => parseOriginSetting('WEB_APP_URL', value)).toThrow('WEB_APP_URL must be an origin');
});
