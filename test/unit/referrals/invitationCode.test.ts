import { formatInvitationCode, parseInvitationCode } from '@/lib/referrals/invitationCode';

test.each([
  'K7MP2XQ9',
  ' k7mp 2xq9\n',
  'K7MP-2XQ9',
  'K7MP\u00a0–\u00a02XQ9',
  'https://vorbohne.example/join/K7MP2XQ9?source=chat',
])('parses %j', (text) => {
  expect(parseInvitationCode(text)).toBe('K7MP2XQ9');
});

test.each(['', 'K7MP', 'K7MP2XQ99', 'K7MP2XQ0', 'K7MP2XQ9Ä'])('rejects %j', (text) => {
  expect(parseInvitationCode(text)).toBeNull();
});

test('formats a code in two groups', () => {
  expect(formatInvitationCode('K7MP2XQ9')).toBe('K7MP-2XQ9');
});
