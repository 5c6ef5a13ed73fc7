import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { setAdminClaim } from '@/functions/src/referrals/adminClaim';

const USAGE = 'Usage: npm run grant-admin -- --project PROJECT_ID --email ADDRESS [--revoke]';

async function main(): Promise<void> {
  const { project, email, revoke } = parseArgs({
    options: {
      project: { type: 'string' },
      email: { type: 'string' },
      revoke: { type: 'boolean' },
    },
  }).values;
  if (!project || !email) throw new Error(USAGE);

  const uid = await setAdminClaim(getAuth(initializeApp({ projectId: project })), email, !revoke);
  console.log(`${revoke ? 'Revoked' : 'Granted'} the admin claim: project=${project} uid=${uid}`);
  console.log('It applies from the next sign-in. Issued ID tokens stay valid for up to an hour.');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
