import { FALLBACK_COUNTRY, isCountryCode } from '@forereel/core';
import { useServices } from '@/services/context';

export function useDeviceCountry() {
  const country = useServices().region.getCountry();
  // A device region can also be an area code, such as 419 for Latin America.
  return isCountryCode(country) ? country : FALLBACK_COUNTRY;
}
