import { z } from 'zod/v3';

import { coordinatesSchema, stateCodeSchema } from './geo';

export const placeSchema = coordinatesSchema.extend({
  kind: z.enum(['city', 'district', 'postcode', 'street']),
  /** `name` and `region` in one line. No two places share it. */
  label: z.string(),
  /** "Leipzig", "Plagwitz, Leipzig" or "04109 Leipzig". */
  name: z.string(),
  /** The state's name, with a postcode if the state has several cities of this name. */
  region: z.string(),
  state: stateCodeSchema,
  /** The official name and the stable id of the municipality that contains the place. */
  city: z.string(),
  cityId: z.string(),
});
export type Place = z.infer<typeof placeSchema>;
