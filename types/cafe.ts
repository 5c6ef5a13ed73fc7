import { z } from 'zod/v3';

import { addressSchema, coordinatesSchema, stateCodeSchema } from './geo';
import { offerSchema } from './promotion';

/** "HH:MM". `closes` may be "24:00"; at or before `opens` it lies on the next date. */
const timeWindowSchema = z.object({ opens: z.string(), closes: z.string() });
export type TimeWindow = z.infer<typeof timeWindowSchema>;

/** `weekday` is 1 (Monday) to 7 (Sunday). A weekday without a row is closed. */
const openingHoursSchema = timeWindowSchema.extend({ weekday: z.number() });
export type OpeningHours = z.infer<typeof openingHoursSchema>;

/** Replaces the weekly hours on one Berlin date. Empty `windows` means closed. */
const hoursExceptionSchema = z.object({ date: z.string(), windows: z.array(timeWindowSchema) });
export type HoursException = z.infer<typeof hoursExceptionSchema>;

export const holidayPolicySchema = z.enum(['as_usual', 'as_sunday', 'closed']);
export type HolidayPolicy = z.infer<typeof holidayPolicySchema>;

export const cafeSchema = addressSchema.merge(coordinatesSchema).extend({
  id: z.string(),
  /** Null after the operator's account is deleted. */
  ownerId: z.string().nullable(),
  name: z.string(),
  state: stateCodeSchema,
  openingHours: z.array(openingHoursSchema),
  hoursExceptions: z.array(hoursExceptionSchema),
  holidayPolicy: holidayPolicySchema,
  prepMinutes: z.number(),
  acceptingOrders: z.boolean(),
  /** Set by an admin. */
  suspended: z.boolean(),
  /** Slots before this instant are blocked. */
  busyUntil: z.number().nullable(),
  /** Maximum orders per slot; null for no limit. */
  slotCapacity: z.number().nullable(),
  avgRating: z.number(),
  ratingCount: z.number(),
  /** Review counts for 1 to 5 stars. */
  starCounts: z.array(z.number()),
  offers: z.array(offerSchema),
  createdAt: z.number(),
});
export type Cafe = z.infer<typeof cafeSchema>;

export type CafeSchedule = Pick<Cafe, 'openingHours'> &
  Partial<Pick<Cafe, 'hoursExceptions' | 'holidayPolicy' | 'state'>>;
