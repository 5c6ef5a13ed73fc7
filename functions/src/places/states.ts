import type { StateCode } from '@/types/geo';

/** The official name of each federal state, then other names that people type. */
export const STATE_NAMES: Record<StateCode, [string, ...string[]]> = {
  BW: ['Baden-Württemberg', 'BaWü'],
  BY: ['Bayern', 'Bavaria'],
  BE: ['Berlin'],
  BB: ['Brandenburg'],
  HB: ['Bremen'],
  HH: ['Hamburg'],
  HE: ['Hessen', 'Hesse'],
  MV: ['Mecklenburg-Vorpommern'],
  NI: ['Niedersachsen', 'Lower Saxony'],
  NW: ['Nordrhein-Westfalen', 'North Rhine-Westphalia', 'NRW'],
  RP: ['Rheinland-Pfalz', 'Rhineland-Palatinate', 'RLP'],
  SL: ['Saarland'],
  SN: ['Sachsen', 'Saxony'],
  ST: ['Sachsen-Anhalt', 'Saxony-Anhalt'],
  SH: ['Schleswig-Holstein'],
  TH: ['Thüringen', 'Thuringia'],
};
