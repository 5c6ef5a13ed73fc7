import { attachInvitation } from '@/functions/src/referrals/invitations';
import { DAY_MS } from '@/lib/berlinTime';
import { formatInvitationCode } from '@/lib/referrals/invitationCode';
import { DEFAULT_NOW } from '@/test/support/builders';
import { collectOutcomes } from '@/test/support/orderFlow';
import type { Referral } from '@/types/referral';

import { expectRefusal } from '../orders/support/setUpOrderTests';
import { ADMIN, setUpReferralTests } from './support/setUpReferralTests';

const { server, flow } = setUpReferralTests();

let referral: Referral;
beforeEach(async () => {
  referral = await flow.createReferral();
});

function enterCode(code: string, cafeId = 'cafe-1') {
  return server.db.runTransaction((transaction) =>
    attachInvitation(server.db, transaction, code, cafeId),
  );
}

async function findMatches(cafeName?: string) {
  const request = { leadId: referral.leadId, cafeName };
  return (await server.call(ADMIN, 'findLeadMatches', request)).matches;
}

describe('linking', () => {
  test('joined links the chosen café to the referral', async () => {
    await server.createCafe();
    await flow.setStatus(referral, 'joined', 'cafe-1');
    expect((await flow.readReferral(referral)).cafeId).toBe('cafe-1');
  });

  test('joined without a choice links the partner of the same name', async () => {
    await server.createCafe({ name: 'Lindenhof' });
    expect((await flow.setStatus(referral, 'joined')).cafeId).toBe('cafe-1');
  });

  test('linking the café later pays no second reward', async () => {
    await flow.setStatus(referral, 'joined');
    await server.createCafe();
    await flow.setStatus(referral, 'joined', 'cafe-1');
    expect((await flow.readReferral(referral)).cafeId).toBe('cafe-1');
    expect(await flow.readLedger()).toHaveLength(1);
  });

  test('refuses to replace a linked café', async () => {
    await server.createCafe();
    await flow.setStatus(referral, 'joined', 'cafe-1');
    await expectRefusal(flow.setStatus(referral, 'joined', 'cafe-2'), 'lead_state_changed');
  });

  test('refuses an unknown café', async () => {
    await expectRefusal(flow.setStatus(referral, 'joined', 'cafe-1'), 'cafe_not_found');
  });

  test('refuses a café that signed up before the referral', async () => {
    await server.createCafe({ createdAt: DEFAULT_NOW - 1 });
    await expectRefusal(flow.setStatus(referral, 'joined', 'cafe-1'), 'cafe_predates_referral');
  });

  test('two leads that link one café at once pay one reward', async () => {
    const otherReferral = await flow.createReferral({ cafeName: 'Hofcafé Linde' });
    await server.createCafe();
    const calls = [referral, otherReferral].map((each) => flow.setStatus(each, 'joined', 'cafe-1'));
    expect(await collectOutcomes(calls)).toEqual(['cafe_already_rewarded', 'ok']);
    expect(await flow.readLedger()).toHaveLength(1);
  });

  test('a café that was rewarded before it signed up pays no second reward', async () => {
    const otherReferral = await flow.createReferral({ cafeName: 'Hofcafé Linde' });
    await flow.setStatus(referral, 'joined');
    await server.createCafe({ name: 'Café Lindenhof' });
    await expectRefusal(flow.setStatus(otherReferral, 'joined', 'cafe-1'), 'cafe_already_rewarded');
  });

  test("a café that entered a joined lead's code pays no second reward", async () => {
    const otherReferral = await flow.createReferral({ cafeName: 'Hofcafé Linde' });
    await flow.setStatus(referral, 'joined');
    await server.createCafe();
    await enterCode(referral.invitationCode);
    await expectRefusal(flow.setStatus(otherReferral, 'joined', 'cafe-1'), 'cafe_already_rewarded');
  });

  test('a rewarded café pays no second reward through its invitation code', async () => {
    const otherReferral = await flow.createReferral({ cafeName: 'Hofcafé Linde' });
    await server.createCafe();
    await enterCode(referral.invitationCode);
    await flow.setStatus(otherReferral, 'joined', 'cafe-1');
    await expectRefusal(flow.setStatus(referral, 'joined'), 'cafe_already_rewarded');
  });
});

describe('a lead whose name resembles a joined lead', () => {
  const REFUSAL = ['similar_lead_rewarded', { cafeName: 'Café Lindenhof' }] as const;
  let similarReferral: Referral;
  beforeEach(async () => {
    similarReferral = await flow.createReferral({ cafeName: 'Hofcafé Linde' });
    await server.createCafe();
  });

  test('is refused while neither has a café', async () => {
    await flow.setStatus(referral, 'joined');
    await expectRefusal(flow.setStatus(similarReferral, 'joined'), ...REFUSAL);
  });

  test('is refused while the joined lead has no café', async () => {
    await flow.setStatus(referral, 'joined');
    await expectRefusal(flow.setStatus(similarReferral, 'joined', 'cafe-1'), ...REFUSAL);
  });

  test('is refused without a café of its own', async () => {
    await flow.setStatus(referral, 'joined', 'cafe-1');
    await expectRefusal(flow.setStatus(similarReferral, 'joined'), ...REFUSAL);
  });

  test('is rewarded if the two link different cafés', async () => {
    await server.createCafe({ name: 'Morgenmilch' });
    await flow.setStatus(referral, 'joined', 'cafe-1');
    await flow.setStatus(similarReferral, 'joined', 'cafe-2');
    expect(await flow.readLedger()).toHaveLength(2);
  });

  test('is rewarded with its café once the joined lead has had none for 90 days', async () => {
    await flow.setStatus(referral, 'joined');
    server.advanceTime(90 * DAY_MS);
    await flow.setStatus(similarReferral, 'joined', 'cafe-1');
    expect(await flow.readLedger()).toHaveLength(2);
  });
});

describe('invitation codes', () => {
  test('a code in lower case with spaces marks the lead for confirmation', async () => {
    await enterCode(` ${formatInvitationCode(referral.invitationCode).toLowerCase()} `);
    expect(await flow.readLead(referral)).toMatchObject({
      invitedCafeIds: ['cafe-1'],
      awaitsConfirmation: true,
    });
  });

  test('entering the code alone pays no reward', async () => {
    await enterCode(referral.invitationCode);
    expect(await flow.readLedger()).toEqual([]);
  });

  test('joined removes the mark', async () => {
    await server.createCafe();
    await enterCode(referral.invitationCode);
    expect((await flow.setStatus(referral, 'joined', 'cafe-1')).awaitsConfirmation).toBe(false);
  });

  test.each(['ABCD-EFGH', 'a/b', ''])('refuses the unknown code "%s"', async (code) => {
    await expectRefusal(enterCode(code), 'invitation_unknown', { field: 'invitationCode' });
  });

  test('refuses the code of a lead that is linked to another café', async () => {
    await server.createCafe();
    await flow.setStatus(referral, 'joined', 'cafe-1');
    await expectRefusal(enterCode(referral.invitationCode, 'cafe-2'), 'invitation_used');
  });
});

describe('likely matches', () => {
  test('lists the café that entered the code, then similar names, and no others', async () => {
    await server.createCafe({ name: 'Lindenhof Rösterei' });
    await server.createCafe({ name: 'Morgenmilch' });
    await server.createCafe({ name: 'Café Südlicht' });
    await enterCode(referral.invitationCode, 'cafe-2');
    expect(await findMatches()).toMatchObject([
      { name: 'Morgenmilch', usedInvitation: true },
      { name: 'Lindenhof Rösterei', usedInvitation: false },
    ]);
  });

  test('says why a café cannot be linked', async () => {
    await server.createCafe({ name: 'Lindenhof Rösterei', createdAt: DEFAULT_NOW - 1 });
    expect(await findMatches()).toMatchObject([{ conflict: 'cafe_predates_referral' }]);
  });

  test('searches for another name', async () => {
    await server.createCafe();
    expect(await findMatches('roestwerk')).toMatchObject([{ name: 'Röstwerk' }]);
  });
});
