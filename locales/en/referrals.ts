import type { ReferralErrorReason } from '@/lib/api/reasons/referrals';

import { referralAdminTexts } from './referralAdmin';
import { walletTexts } from './wallet';

export const referralTexts = {
  ...referralAdminTexts,
  ...walletTexts,
  referrals: {
    recommend: 'Recommend a café',
    recommendAndEarn: 'Recommend a café, earn {{rewardCents, eurosShort}}',
    listTitle: 'Your recommendations',
    emptyTitle: 'Is your favourite café missing?',
    emptyMessage: 'Tell us about it. You can follow every step here.',
    statuses: {
      submitted: 'Submitted',
      contacted: 'Contacted',
      joined: 'Joined',
      rejected: 'Rejected',
    },
    reopened: 'Reopened',
    statusToday: '{{status}}\ntoday',
    statusOnDate: '{{status}}\n{{date}}',
    rejectionReasons: {
      not_interested: 'The café is not interested',
      no_response: 'The café did not answer',
      not_found: 'The café has closed or was not found',
      not_suitable: 'The café does not offer takeaway',
      already_partner: 'The café was already a partner',
      duplicate: 'The café was recommended earlier under another name',
    },
    reward: {
      earned: '+ {{rewardCents, euros}}',
      pending: '{{rewardCents, euros}} pending',
      following: 'Following',
      none: 'No reward',
    },
    steps: {
      title: 'How it works',
      recommend: 'You name the café',
      recommendDetail: 'The first person to recommend it gets the reward.',
      contact: 'We get in touch',
      contactDetail: 'Show your invitation at the counter to speed things up.',
      earn: 'It joins, you earn',
      earnDetail: 'Spend the credit on coffee or have it paid to PayPal.',
    },
    form: {
      rewardLabel: 'Your reward',
      rewardCondition: 'when the café joins and you were the first to recommend it',
      cafeName: 'Café name',
      city: 'City',
      note: 'Contact note (optional)',
      notePlaceholder: 'Who to ask for, a phone number, the best time',
      noteHint: 'Only the Vorbohne team sees this.',
      send: 'Send recommendation',
      alreadyPartner: 'Good news: this café is already on Vorbohne',
    },
    outcomes: {
      created: 'Thank you! You are the first to recommend it.',
      merged: 'Someone else was earlier, so there is no reward.',
      repeated: 'You have already recommended this café.',
    },
    detail: {
      title: 'Recommendation',
      progress: 'Progress',
      note: 'Your contact note',
      recommendAnother: 'Recommend another café',
      rejectedTitle: 'Thank you anyway',
      rejectedMessage: 'It did not work out this time. We will tell you if that changes.',
      openCafe: 'Open the café',
      rewarded: 'Thank you! It has been added to your credit.',
      laterSender: 'Someone recommended this café before you',
      laterSenderDetail: 'The reward goes to them. Your wish counts, and you can follow it here.',
      notFound: 'This recommendation was not found',
    },
    invitation: {
      title: 'Invite the café',
      hint: 'Show this at the counter or send the link. The café enters the code when it signs up.',
      qrLabel: 'Invitation QR code',
      codeLabel: 'Invitation code',
      share: 'Share invitation',
      shareUnavailable: 'Sharing is not available here. Copy the link under the code.',
      message:
        'Hello {{cafeName}}! I would love to order ahead from you with Vorbohne. You can sign up here with the invitation code {{code}}: {{url}}',
    },
    push: {
      titles: {
        submitted: 'We are trying {{cafeName}} again',
        contacted: 'We have contacted {{cafeName}}',
        joined: '{{cafeName}} has joined',
        rejected: 'It did not work out with {{cafeName}}',
      },
      inProgress: 'We will let you know as soon as there is news.',
      rewarded: 'Thank you! {{rewardCents, euros}} has been added to your credit.',
      canOrder: 'Thank you for asking for it.',
    },
  },
};

export const referralErrors: Record<ReferralErrorReason, string> = {
  referral_name_missing: 'Enter the name of the café.',
  referral_name_too_long: 'The name can have at most 80 characters.',
  referral_city_missing: 'Enter the city of the café.',
  referral_note_too_long: 'The note can have at most 300 characters.',
  too_many_open_referrals:
    'You already have {{maxCount}} open recommendations. You can send another once one of them is decided.',
  reward_changed: 'The reward is now {{rewardCents, euros}}. Send again if you agree.',
  reward_out_of_range: 'The reward must be between €1 and €200.',
  lead_not_found: 'This referral was not found.',
  lead_state_changed: 'This referral has changed in the meantime. Check its status.',
  cafe_predates_referral: '{{cafeName}} signed up before this referral, so it earns no reward.',
  similar_lead_rewarded:
    'A reward has already been paid for {{cafeName}}. If this is another café, link both referrals to their cafés. Otherwise reject this one as a duplicate.',
  cafe_already_rewarded: 'A reward has already been paid for {{cafeName}}.',
  invitation_unknown: 'This invitation code does not exist. Check it or leave the field empty.',
  invitation_used: 'This invitation code has already been used. You can continue without it.',
  euro_amount_invalid: 'Enter an amount such as 12.50.',
  payout_below_minimum: 'Payouts start at €10.',
  payout_above_balance: 'That is more than your available credit.',
  payout_not_found: 'This payout was not found.',
  too_many_payout_requests: 'You can request {{maxCount}} payouts in 24 hours. Try again tomorrow.',
  payout_state_changed: 'This payout has changed in the meantime. Check its status.',
};
