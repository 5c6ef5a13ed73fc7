export type PlaceErrorReason = never;
