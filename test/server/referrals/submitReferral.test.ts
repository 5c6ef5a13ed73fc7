import { resolveCity } from '@/functions/src/places/resolveCity';
import { createRange } from '@/lib/arrays';
import { collectOutcomes } from '@/test/support/orderFlow';
import { buildReferral } from '@/test/support/referralBuilders';
import type { ReferralStatus } from '@/types/referral';

import { expectRefusal } from '../orders/support/setUpOrderTests';
import { ADMIN, LENA, MIA, PAUL, setUpReferralTests } from './support/setUpReferralTests';

const { server, flow } = setUpReferralTests();

function seedOwnReferrals(count: number, status: ReferralStatus) {
  const referrals = createRange(count).map((index) =>
    buildReferral({ id: `seeded-${index}`, status }),
  );
  return server.seed('referrals', referrals);
}

test('a new referral is submitted with the default reward and trimmed text', async () => {
  const input = { cafeName: '  Café   Lindenhof ', city: 'leipzig', note: ' Ask for the owner ' };
  expect(await flow.submitReferral(input)).toMatchObject({
    outcome: 'created',
    referral: {
      cafeName: 'Café Lindenhof',
      city: 'Leipzig',
      note: 'Ask for the owner',
      status: 'submitted',
      rewardCents: 1000,
    },
  });
});

describe('duplicates', () => {
  test('a later sender with another spelling is told at once and gets no reward', async () => {
    const first = await flow.createReferral({ cafeName: 'Café Müller', city: 'München' });
    const response = await flow.submitReferral(
      { cafeName: ' cafe mueller ', city: ' Muenchen' },
      LENA,
    );
    expect(response).toMatchObject({
      outcome: 'merged',
      referral: { leadId: first.leadId, rewardCents: 0 },
    });
  });

  test('the same name in Frankfurt am Main and Frankfurt (Oder) is two cafés', async () => {
    await flow.createReferral({ city: 'Frankfurt am Main' });
    expect((await flow.submitReferral({ city: 'Frankfurt (Oder)' }, LENA)).outcome).toBe('created');
  });

  test('a chosen suggestion and a typed postcode name the same city', async () => {
    const { label, cityId } = resolveCity({ city: 'Leipzig' });
    await flow.createReferral({ city: label, cityId });
    expect((await flow.submitReferral({ city: '04109' }, LENA)).outcome).toBe('merged');
  });

  test("a later sender's referral holds nothing about the first sender", async () => {
    const first = await flow.createReferral({ note: 'private note' });
    const storedText = JSON.stringify(await flow.readReferral(await flow.createReferral({}, LENA)));
    for (const value of [MIA.id, '"Mia"', first.id, 'private note']) {
      expect(storedText).not.toContain(value);
    }
  });

  test('a later sender starts at the current status', async () => {
    await flow.setStatus(await flow.createReferral(), 'contacted');
    expect((await flow.createReferral({}, LENA)).status).toBe('contacted');
  });

  test('the lead counts its senders and keeps the earliest note', async () => {
    const referral = await flow.createReferral();
    await flow.createReferral({ note: 'second' }, LENA);
    await flow.createReferral({ note: 'third' }, PAUL);
    expect(await flow.readLead(referral)).toMatchObject({
      senderCount: 3,
      note: { text: 'second' },
    });
  });

  test('exactly one of three simultaneous senders gets the reward', async () => {
    const referrals = await Promise.all(
      [MIA, LENA, PAUL].map((user) => flow.createReferral({}, user)),
    );
    expect(referrals.map(({ rewardCents }) => rewardCents).sort()).toEqual([0, 0, 1000]);
    expect(await server.readCollection('leads')).toMatchObject([{ senderCount: 3 }]);
  });

  test('a double tap creates one referral', async () => {
    const responses = await Promise.all([flow.submitReferral(), flow.submitReferral()]);
    expect(responses.map(({ outcome }) => outcome).sort()).toEqual(['created', 'repeated']);
    expect(await server.readCollection('referrals')).toHaveLength(1);
  });
});

describe('partner cafés', () => {
  test.each(['Röstwerk', ' ROESTWERK ', 'Café Röst-Werk', 'Röstwerk, Leipzig'])(
    '"%s" returns the partner instead of a referral',
    async (cafeName) => {
      await server.createCafe();
      expect(await flow.submitReferral({ cafeName })).toMatchObject({
        outcome: 'already_partner',
        cafe: { id: 'cafe-1', name: 'Röstwerk' },
      });
      expect(await server.readCollection('referrals')).toEqual([]);
    },
  );

  test("a partner's name in another city is a new referral", async () => {
    await server.createCafe();
    const response = await flow.submitReferral({ cafeName: 'Röstwerk', city: 'Dresden' });
    expect(response.outcome).toBe('created');
  });

  test('a partner that joined under another name is found through its lead', async () => {
    const referral = await flow.createReferral();
    const { cafe } = await server.createCafe();
    await flow.setStatus(referral, 'joined', cafe.id);
    expect(await flow.submitReferral({}, LENA)).toMatchObject({ cafe: { id: cafe.id } });
  });
});

describe('bad input', () => {
  test.each([
    ['an empty name', { cafeName: '  ' }, 'referral_name_missing'],
    ['a name without letters or digits', { cafeName: '?!' }, 'referral_name_missing'],
    ['a name of 81 characters', { cafeName: 'x'.repeat(81) }, 'referral_name_too_long'],
    ['an empty city', { city: '' }, 'referral_city_missing'],
    ['an unknown city', { city: 'Atlantis' }, 'city_unknown'],
    ['an ambiguous city', { city: 'Frankfurt' }, 'city_ambiguous'],
    ['a note of 301 characters', { note: 'x'.repeat(301) }, 'referral_note_too_long'],
  ])('refuses %s at its field', async (_description, input, reason) => {
    await expectRefusal(flow.submitReferral(input), reason, { field: Object.keys(input)[0] });
  });

  test('accepts a name with more words than one Firestore query takes', async () => {
    const cafeName = [...'abcdefghijklmnopqrstuvwxyz0123456789'].join('/');
    expect((await flow.submitReferral({ cafeName })).outcome).toBe('created');
  });

  test('refuses an eleventh open referral', async () => {
    await seedOwnReferrals(10, 'contacted');
    await expectRefusal(flow.submitReferral(), 'too_many_open_referrals', { maxCount: 10 });
  });

  test('decided referrals do not count towards the limit', async () => {
    await seedOwnReferrals(10, 'rejected');
    expect((await flow.submitReferral()).outcome).toBe('created');
  });

  test('two simultaneous referrals cannot exceed the limit', async () => {
    await seedOwnReferrals(9, 'submitted');
    const calls = ['Kaffeekante', 'Sonnenkorn'].map((cafeName) =>
      flow.submitReferral({ cafeName }),
    );
    expect(await collectOutcomes(calls)).toEqual(['ok', 'too_many_open_referrals']);
  });

  test('refuses an operator', async () => {
    await expectRefusal(flow.submitReferral({}, await server.createOperator()), 'forbidden');
  });
});

describe('the reward setting', () => {
  const setReward = (rewardCents: number) =>
    server.call(ADMIN, 'setReferralReward', { rewardCents });

  test('applies to new referrals', async () => {
    await setReward(1500);
    expect((await flow.createReferral()).rewardCents).toBe(1500);
  });

  test('does not change the reward of an earlier referral', async () => {
    const referral = await flow.createReferral();
    await setReward(1500);
    await flow.setStatus(referral, 'joined');
    expect((await flow.readWallet()).earnedCents).toBe(1000);
  });

  test('refuses a referral whose form showed another reward', async () => {
    await setReward(500);
    const call = flow.submitReferral({ expectedRewardCents: 1000 });
    await expectRefusal(call, 'reward_changed', { rewardCents: 500 });
  });

  test.each([99, 20_001])('refuses a reward of %i cents', async (rewardCents) => {
    await expectRefusal(setReward(rewardCents), 'reward_out_of_range');
  });
});
