import { isCountryCode } from '@forereel/core';
import { useServices } from '@/services/context';

/** Null when the device's region is not a country, such as Latin America in `es-419`. */
export function useDeviceCountry() {
  const country = useServices().region.getCountry();
  return isCountryCode(country) ? country : null;
}
