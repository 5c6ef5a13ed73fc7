import { screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';

import { RequestError } from '@/lib/api/requestError';
import { NewReferralScreen } from '@/screens/customer/NewReferralScreen';
import { RecommendScreen } from '@/screens/customer/RecommendScreen';
import { ReferralDetailScreen } from '@/screens/customer/ReferralDetailScreen';
import { searchPlaces } from '@/services/places';
import * as referralService from '@/services/referrals';
import { watchWallet } from '@/services/wallet';
import { buildCafe } from '@/test/support/builders';
import { buildReferral } from '@/test/support/referralBuilders';
import type { Place } from '@/types/place';
import type { Referral } from '@/types/referral';

import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';

jest.mock('@/hooks/useDebouncedValue', () => ({ useDebouncedValue: (value: unknown) => value }));
jest.mock('@/services/places');
jest.mock('@/services/referrals');
jest.mock('@/services/wallet');

const referrals = jest.mocked(referralService);

const FRANKFURT_ODER: Place = {
  kind: 'city',
  name: 'Frankfurt (Oder)',
  label: 'Frankfurt (Oder), Brandenburg',
  region: 'Brandenburg',
  state: 'BB',
  city: 'Frankfurt (Oder)',
  cityId: 'frankfurt-oder',
  lat: 52.35,
  lng: 14.55,
};

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(watchWallet)
    .mockReturnValue(createLiveQuery({ earnedCents: 2000, availableCents: 1430 }));
  jest.mocked(searchPlaces).mockResolvedValue([FRANKFURT_ODER]);
  referrals.watchPendingCents.mockReturnValue(createLiveQuery(1000));
  referrals.watchRewardCents.mockReturnValue(createLiveQuery(1500));
  referrals.watchReferrals.mockReturnValue(createLiveQuery([]));
  referrals.submitReferral.mockRejectedValue(new RequestError('unreachable'));
});

describe('Recommend', () => {
  test('shows available, earned and pending credit', async () => {
    await renderScreen(RecommendScreen);
    expect(await screen.findByText('€14.30')).toBeVisible();
    expect(screen.getByText('Earned €20.00 · €10.00 pending')).toBeVisible();
  });

  test('names the current reward on its button', async () => {
    await renderScreen(RecommendScreen);
    expect(await screen.findByRole('button', { name: 'Recommend a café, earn €15' })).toBeVisible();
  });

  test('explains how it works while there is no referral', async () => {
    await renderScreen(RecommendScreen);
    expect(await screen.findByText('How it works')).toBeVisible();
  });

  test.each<[Partial<Referral>, string]>([
    [{ status: 'contacted' }, '€10.00 pending'],
    [{ status: 'joined' }, '+ €10.00'],
    [{ status: 'rejected' }, 'No reward'],
    [{ status: 'submitted', rewardCents: 0 }, 'Following'],
    [{ status: 'joined', rewardCents: 0 }, 'No reward'],
  ])('labels the referral %j with "%s"', async (overrides, expectedLabel) => {
    referrals.watchReferrals.mockReturnValue(createLiveQuery([buildReferral(overrides)]));
    await renderScreen(RecommendScreen);
    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('New Referral', () => {
  async function fillForm(cafeName: string, city: string) {
    await renderScreen(NewReferralScreen);
    await userEvent.paste(screen.getByLabelText('Café name'), cafeName);
    await userEvent.paste(screen.getByLabelText('City'), city);
    return screen.findByRole('button', { name: FRANKFURT_ODER.label });
  }

  const sendForm = () =>
    userEvent.press(screen.getByRole('button', { name: 'Send recommendation' }));

  test('takes the city from the route', async () => {
    await renderScreen(NewReferralScreen, { params: { city: 'Görlitz' } });
    await screen.findByText('€15');
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Görlitz');
  });

  test('sends the chosen city and the reward that it showed', async () => {
    await userEvent.press(await fillForm('Oderblick', 'Frankf'));
    await sendForm();
    expect(referrals.submitReferral.mock.lastCall?.[0]).toMatchObject({
      cityId: 'frankfurt-oder',
      expectedRewardCents: 1500,
    });
  });

  test('editing the city discards the chosen suggestion', async () => {
    await userEvent.press(await fillForm('Oderblick', 'Frankf'));
    await userEvent.paste(screen.getByLabelText('City'), 'Leipzig');
    await screen.findByRole('button', { name: FRANKFURT_ODER.label });
    await sendForm();
    expect(referrals.submitReferral.mock.lastCall?.[0]).toMatchObject({
      city: 'Leipzig',
      cityId: null,
    });
  });

  test('refuses an empty name without a request', async () => {
    await fillForm(' ', 'Leipzig');
    await sendForm();
    expect(await screen.findByText('Enter the name of the café.')).toBeVisible();
    expect(referrals.submitReferral).not.toHaveBeenCalled();
  });

  test.each([
    ['city_unknown', { field: 'city' }, /Place not found/],
    ['too_many_open_referrals', { maxCount: 10 }, /already have 10 open recommendations/],
  ] as const)('shows the refusal %s and keeps the form', async (reason, params, expectedText) => {
    referrals.submitReferral.mockRejectedValue(new RequestError(reason, params));
    await fillForm('Oderblick', 'Atlantis');
    await sendForm();
    expect(await screen.findByText(expectedText)).toBeVisible();
    expect(screen.getByLabelText('Café name')).toHaveDisplayValue('Oderblick');
  });

  test('shows a café that is already a partner', async () => {
    referrals.submitReferral.mockResolvedValue({ outcome: 'already_partner', cafe: buildCafe() });
    await fillForm('Roestwerk', 'Leipzig');
    await sendForm();
    expect(await screen.findByText('Grimmaische Straße 14, 04109 Leipzig')).toBeVisible();
  });
});

describe('Referral Detail', () => {
  function renderDetail(overrides: Partial<Referral> = {}, referralId = 'referral-1') {
    referrals.watchReferral.mockReturnValue(createLiveQuery(buildReferral(overrides)));
    return renderScreen(ReferralDetailScreen, { params: { referralId } });
  }

  test('opens the share sheet with the code and the link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderDetail();
    await userEvent.press(await screen.findByRole('button', { name: 'Share invitation' }));
    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining('K7MP-2XQ9: https://vorbohne.example/join/K7MP2XQ9'),
    });
  });

  test('gives the reason for a rejection', async () => {
    await renderDetail({ status: 'rejected' });
    expect(await screen.findByText('The café is not interested')).toBeVisible();
  });

  test('links to the café once it has joined', async () => {
    await renderDetail({ status: 'joined', cafeId: 'cafe-1' });
    expect(await screen.findByRole('button', { name: 'Open the café' })).toBeVisible();
  });

  test('reports a malformed id as not found', async () => {
    await renderDetail({}, 'a/b');
    expect(await screen.findByText('This recommendation was not found')).toBeVisible();
  });
});
