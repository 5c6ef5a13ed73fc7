import { z } from 'zod/v3';

export const coordinatesSchema = z.object({ lat: z.number(), lng: z.number() });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const addressSchema = z.object({
  street: z.string(),
  postcode: z.string(),
  city: z.string(),
});
export type Address = z.infer<typeof addressSchema>;

/** ISO 3166-2 codes of the federal states. */
// prettier-ignore
export const stateCodeSchema = z.enum([
  'BW', 'BY', 'BE', 'BB', 'HB', 'HH', 'HE', 'MV', 'NI', 'NW', 'RP', 'SL', 'SN', 'ST', 'SH', 'TH',
]);
export type StateCode = z.infer<typeof stateCodeSchema>;
