import type { Actor } from '@/functions/src/core/authorization';
import { getCafes } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { writeCreditEntry } from '@/functions/src/credit/ledger';
import { attachInvitation } from '@/functions/src/referrals/invitations';
import { decidePayout } from '@/functions/src/referrals/payouts/decidePayout';
import { requestPayout } from '@/functions/src/referrals/payouts/requestPayout';
import { setLeadStatus } from '@/functions/src/referrals/setLeadStatus';
import { submitReferral } from '@/functions/src/referrals/submitReferral';
import { syncCafeTiles } from '@/functions/src/tiles/syncCafeTiles';
import { MIN_PAYOUT_CENTS } from '@/lib/api/referrals';
import { DAY_MS, getBerlinDate, getBerlinInstant, toMinutes } from '@/lib/berlinTime';
import { buildOrder, buildUser } from '@/test/support/builders';
import type { Payout } from '@/types/payout';
import type { Referral } from '@/types/referral';

import type { DemoCafe } from './cafes';
import { DEMO_CAFE_ID, DEMO_LOGINS } from './logins';
import { DEMO_LEADS, type DemoLead, type SenderName } from './referralTable';
import { writeOrders } from './writeOrders';

const DAYS_BETWEEN_SENDERS = 0.7;
const SPENT_CREDIT_CENTS = 570;

function createActor(id: string, displayName: string): Actor {
  const isAdmin = id === DEMO_LOGINS.admin.id;
  return { ...buildUser({ id, displayName }), isAdmin, authenticatedAt: 0 };
}

const ADMIN = createActor(DEMO_LOGINS.admin.id, DEMO_LOGINS.admin.displayName);

function createSender(name: SenderName): Actor {
  return createActor(name === 'Mia' ? DEMO_LOGINS.customer.id : `demo-sender-${name}`, name);
}

/** Returns a context whose clock is in the past and that sends no pushes. */
function backdateContext(context: ServerContext, daysAgo: number): ServerContext {
  return { ...context, push: undefined, now: () => context.now() - Math.round(daysAgo * DAY_MS) };
}

/** Returns the earliest referral. */
async function submitReferrals(context: ServerContext, lead: DemoLead): Promise<Referral> {
  const { cafeName, city, senders, note, submittedDaysAgo } = lead;
  const responses = [];
  for (const [index, name] of senders.entries()) {
    const pastContext = backdateContext(context, submittedDaysAgo - index * DAYS_BETWEEN_SENDERS);
    const request = { cafeName, city, note: index === 0 ? note : null };
    responses.push(await submitReferral(pastContext, createSender(name), request));
  }
  const [firstResponse] = responses;
  if (firstResponse?.outcome !== 'created') {
    throw new Error(
      `Demo referral not created: cafeName=${cafeName} outcome=${firstResponse?.outcome}`,
    );
  }
  return firstResponse.referral;
}

async function signUpCafe({ db, now }: ServerContext, cafeId: string, code: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    await attachInvitation(db, transaction, code, cafeId);
    transaction.update(getCafes(db).doc(cafeId), { createdAt: now() });
  });
  await syncCafeTiles(db, cafeId);
}

async function loadLead(context: ServerContext, lead: DemoLead): Promise<void> {
  const { contactedDaysAgo, signUp, rejection } = lead;
  const { leadId, invitationCode } = await submitReferrals(context, lead);
  if (contactedDaysAgo !== undefined) {
    const pastContext = backdateContext(context, contactedDaysAgo);
    await setLeadStatus(pastContext, ADMIN, { leadId, status: 'contacted' });
  }
  if (signUp) {
    const { cafeId, daysAgo, isConfirmed } = signUp;
    const pastContext = backdateContext(context, daysAgo);
    await signUpCafe(pastContext, cafeId, invitationCode);
    if (isConfirmed) await setLeadStatus(pastContext, ADMIN, { leadId, status: 'joined', cafeId });
  }
  if (rejection) {
    const { reason: rejectionReason, daysAgo } = rejection;
    const pastContext = backdateContext(context, daysAgo);
    await setLeadStatus(pastContext, ADMIN, { leadId, status: 'rejected', rejectionReason });
  }
}

async function loadOrderPaidWithCredit(
  { db, now }: ServerContext,
  cafes: DemoCafe[],
): Promise<void> {
  const customerId = DEMO_LOGINS.customer.id;
  const order = buildOrder(
    {
      id: 'demo-credit-order',
      customerId,
      status: 'collected',
      pickupAt: getBerlinInstant(getBerlinDate(now()), toMinutes('15:20')),
      creditCents: SPENT_CREDIT_CENTS,
    },
    cafes.find(({ cafe }) => cafe.id === DEMO_CAFE_ID)?.cafe,
  );
  await writeOrders(db, [order]);
  await db.runTransaction(async (transaction) =>
    writeCreditEntry(db, transaction, customerId, {
      kind: 'order',
      sourceId: order.id,
      amountCents: -order.creditCents,
      cafeName: order.cafe.name,
      createdAt: order.createdAt,
    }),
  );
}

async function requestDemoPayout(context: ServerContext, name: SenderName): Promise<Payout> {
  const { payout } = await requestPayout(backdateContext(context, 1), createSender(name), {
    requestId: 'demo',
    amountCents: MIN_PAYOUT_CENTS,
    receiverEmail: `${name.toLowerCase()}@example.org`,
  });
  return payout;
}

export async function loadDemoReferrals(context: ServerContext, cafes: DemoCafe[]): Promise<void> {
  for (const lead of DEMO_LEADS) await loadLead(context, lead);
  await loadOrderPaidWithCredit(backdateContext(context, 40), cafes);
  await requestDemoPayout(context, 'Tarek');
  const { id: payoutId } = await requestDemoPayout(context, 'Mia');
  await decidePayout(context, ADMIN, { payoutId, status: 'approved' });
}
