export const placeRequests = {};

export type PlaceResponses = Record<never, never>;
