/** Excludes 0, O, 1, I and L, which are easily confused. */
export const INVITATION_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITATION_CODE_LENGTH = 8;

const CODE_PATTERN = new RegExp(`^[${INVITATION_CODE_ALPHABET}]{${INVITATION_CODE_LENGTH}}$`);
const LINK_PATTERN = /\/join\/([\w-]+)/i;

/** Accepts any case, spaces, hyphens and a pasted invitation link. Returns null if malformed. */
export function parseInvitationCode(text: string): string | null {
  const code = (LINK_PATTERN.exec(text)?.[1] ?? text)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  return CODE_PATTERN.test(code) ? code : null;
}

/** "K7MP2XQ9" gives "K7MP-2XQ9". */
export function formatInvitationCode(code: string): string {
  const middleIndex = INVITATION_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}

export function buildInvitationUrl(webAppUrl: string, code: string): string {
  return `${webAppUrl}/join/${code}`;
}
