import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/services/context';
import { checkForChanges } from '@/store/refetch';
import { submitWrite } from '@/store/submitWrite';
import { useOpenTarget } from './useOpenTarget';
import { useStoreDispatch } from './useStore';

export function useNotificationRouting() {
  const { push } = useServices();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();

  useEffect(
    () =>
      push.onReceive(({ id, filmId, wasTapped }) => {
        dispatch(checkForChanges());
        if (!wasTapped) return;
        // A digest's alerts stay unread, so that the inbox shows which they are.
        if (!filmId) return navigation.navigate('Alerts');
        if (id) dispatch(submitWrite({ type: 'read', selection: { id } }));
        openTarget('film', filmId);
      }),
    [push, dispatch, navigation, openTarget],
  );
}
