import { useServices } from '@/services/context';
import { accountApi } from '@/store/accountApi';

/** The operator's details. Only `privacy_url` is known without a connection. */
export function useAbout() {
  const { apiUrl } = useServices();
  const { data } = accountApi.useGetAboutQuery();
  return { ...data, privacy_url: `${apiUrl.replace(/\/$/, '')}/privacy` };
}
