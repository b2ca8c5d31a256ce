import { useDispatch, useSelector } from 'react-redux';
import type { RootState, Store } from '@/store';
import { selectDateLocale } from '@/store/selectors';

export const useStoreDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useStoreSelector = useSelector.withTypes<RootState>();

export function useDateLocale() {
  return useStoreSelector(selectDateLocale);
}
