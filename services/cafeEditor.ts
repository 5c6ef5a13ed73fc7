import type { CafeLocation } from '@/lib/api/cafes';
import type { CallableInput } from '@/lib/api/callables';
import type { Cafe } from '@/types/cafe';

import { callFunction } from './firebase/callFunction';

export async function geocodeCafeAddress(
  address: CallableInput<'geocodeCafeAddress'>,
): Promise<CafeLocation> {
  return (await callFunction('geocodeCafeAddress', address)).location;
}

export async function saveCafeProfile(input: CallableInput<'saveCafeProfile'>): Promise<Cafe> {
  return (await callFunction('saveCafeProfile', input)).cafe;
}

export async function saveCafeHours(input: CallableInput<'saveCafeHours'>): Promise<Cafe> {
  return (await callFunction('saveCafeHours', input)).cafe;
}
