import { Linking } from 'react-native';
import { noticeShown } from '@/store/slices/overlays';
import { useStoreDispatch } from './useStore';

export function useOpenUrl() {
  const dispatch = useStoreDispatch();
  return (url: string) =>
    Linking.openURL(url).catch(() =>
      dispatch(
        noticeShown({ message: 'No app on this phone could open that link.' }),
      ),
    );
}
