import { selectCountry } from '@/store/preferences/slice';
import { findCountry } from '@/utils/countries';

import { useAppSelector } from './useAppStore';

export function useCountryName(): string | undefined {
  return findCountry(useAppSelector(selectCountry))?.name;
}
