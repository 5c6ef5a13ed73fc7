import { getStack } from './environment';
import { API_KEY } from './stack';

export interface PasswordResetLink {
  email: string;
  oobCode: string;
}

/** Sends a request to a local server, and rejects on an error status. */
export async function requestJson<Body>(method: string, url: string, body?: object): Promise<Body> {
  const response = await fetch(url, {
    method,
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} failed: status=${response.status} ${text}`);
  return JSON.parse(text || 'null');
}

function getAuthProjectUrl(projectId: string): string {
  return `${getStack().authUrl}/emulator/v1/projects/${projectId}`;
}

export async function clearFirestore(projectId: string): Promise<void> {
  const projectUrl = `${getStack().firestoreUrl}/emulator/v1/projects/${projectId}`;
  await requestJson('DELETE', `${projectUrl}/databases/(default)/documents`);
}

/** Deletes all documents and Auth users of a project. */
export async function clearProject(projectId: string): Promise<void> {
  await Promise.all([
    clearFirestore(projectId),
    requestJson('DELETE', `${getAuthProjectUrl(projectId)}/accounts`),
  ]);
}

export async function fetchPasswordResetLinks(projectId: string): Promise<PasswordResetLink[]> {
  const { oobCodes } = await requestJson<{
    oobCodes: (PasswordResetLink & { requestType: string })[];
  }>('GET', `${getAuthProjectUrl(projectId)}/oobCodes`);
  return oobCodes.filter((code) => code.requestType === 'PASSWORD_RESET');
}

export async function setEmailEnumerationProtection(projectId: string, isEnabled: boolean) {
  await requestJson('PATCH', `${getAuthProjectUrl(projectId)}/config`, {
    emailPrivacyConfig: { enableImprovedEmailPrivacy: isEnabled },
  });
}

/** Calls the Auth emulator's client API, which always addresses the stack's default project. */
function requestAccounts<Body>(operation: string, body: object): Promise<Body> {
  const url = `${getStack().authUrl}/identitytoolkit.googleapis.com/v1/accounts:${operation}`;
  return requestJson('POST', `${url}?key=${API_KEY}`, body);
}

export async function resetPassword(oobCode: string, newPassword: string): Promise<void> {
  await requestAccounts('resetPassword', { oobCode, newPassword });
}

export function signInWithPassword(email: string, password: string) {
  return requestAccounts<{ localId: string; idToken: string; refreshToken: string }>(
    'signInWithPassword',
    { email, password, returnSecureToken: true },
  );
}
