import { z } from 'zod/v3';

import { type Cafe, holidayPolicySchema } from '@/types/cafe';

import {
  groupByWeekday,
  MAX_WINDOWS_PER_DAY,
  sortWindows,
  validateWindows,
  windowFieldsSchema,
} from '../hours/windowRules';
import { createTextSchema, withReason } from './fields';

export const MAX_PREP_MINUTES = 60;
export const MAX_SLOT_CAPACITY = 50;
export const MAX_HOURS_EXCEPTIONS = 40;
const MAX_CAFE_TEXT_LENGTH = 80;
const MAX_INVITATION_LINK_LENGTH = 200;

const TEXT_RULES = { maxLength: MAX_CAFE_TEXT_LENGTH, tooLong: 'cafe_text_too_long' } as const;

export const calendarDateSchema = z
  .string()
  .date(withReason('date_invalid').message)
  .startsWith('20', withReason('date_invalid'));

/** Accepts spaces and the country prefix of "D-04109". */
const postcodeSchema = z
  .string()
  .transform((text) =>
    text
      .normalize('NFKC')
      .replace(/\s/g, '')
      .replace(/^DE?-?/i, ''),
  )
  .refine((postcode) => /^\d{5}$/.test(postcode), withReason('postcode_invalid'));

export const cafeProfileSchema = z.object({
  name: createTextSchema({ ...TEXT_RULES, missing: 'cafe_profile_name_missing' }),
  street: createTextSchema({ ...TEXT_RULES, missing: 'street_missing' }),
  postcode: postcodeSchema,
  city: createTextSchema({ ...TEXT_RULES, missing: 'cafe_city_missing' }),
  /** Null places the pin at the centre of the postcode. */
  pin: z
    .object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) })
    .nullable(),
  prepMinutes: z.number().int().min(1).max(MAX_PREP_MINUTES),
  slotCapacity: z.number().int().min(1).max(MAX_SLOT_CAPACITY).nullable(),
  /** A code or a pasted link; empty for none. Only the request that creates the café uses it. */
  invitationCode: createTextSchema({
    maxLength: MAX_INVITATION_LINK_LENGTH,
    tooLong: 'invitation_unknown',
  }),
});
export type CafeProfile = z.infer<typeof cafeProfileSchema>;

const openingHoursSchema = z
  .array(windowFieldsSchema.extend({ weekday: z.number().int().min(1).max(7) }))
  .transform(groupByWeekday)
  .refine((days) => days.every((windows) => windows.length <= MAX_WINDOWS_PER_DAY))
  .superRefine((days, context) =>
    days.forEach((windows, index) =>
      validateWindows(context, [index], windows, days.at(index - 1)),
    ),
  )
  .transform((days) => days.flat());

const hoursExceptionsSchema = z
  .array(
    z.object({
      date: calendarDateSchema,
      windows: z
        .array(windowFieldsSchema)
        .max(MAX_WINDOWS_PER_DAY)
        .superRefine((windows, context) => validateWindows(context, [], windows))
        .transform(sortWindows),
    }),
  )
  .max(MAX_HOURS_EXCEPTIONS)
  .superRefine((exceptions, context) => {
    const dates = exceptions.map(({ date }) => date);
    const repeatedIndex = dates.findIndex((date, index) => dates.indexOf(date) < index);
    if (repeatedIndex === -1) return;
    context.addIssue({
      code: 'custom',
      ...withReason('exception_date_repeated'),
      path: [repeatedIndex, 'date'],
    });
  });

/** True after the operator has confirmed the warning about paid orders that the change affects. */
const confirmedSchema = z.boolean().default(false);

export const cafeRequests = {
  geocodeCafeAddress: cafeProfileSchema.pick({ postcode: true, city: true }),
  saveCafeProfile: cafeProfileSchema.extend({ confirmed: confirmedSchema }),
  saveCafeHours: z.object({
    openingHours: openingHoursSchema,
    hoursExceptions: hoursExceptionsSchema,
    holidayPolicy: holidayPolicySchema,
    confirmed: confirmedSchema,
  }),
};

export type CafeLocation = Pick<Cafe, 'lat' | 'lng' | 'state' | 'city'>;

export interface CafeResponses {
  geocodeCafeAddress: { location: CafeLocation };
  saveCafeProfile: { cafe: Cafe };
  saveCafeHours: { cafe: Cafe };
}
