import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/services/context';
import { api } from '@/store/api';
import { useOpenTarget } from './useOpenTarget';
import { useStoreDispatch } from './useStore';

export function useNotificationRouting() {
  const { push } = useServices();
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();

  useEffect(
    () =>
      push.onReceive(({ filmId, wasTapped }) => {
        dispatch(api.util.invalidateTags(['Alerts', 'Releases', 'Library']));
        if (!wasTapped) return;
        if (filmId) openTarget('film', filmId);
        else navigation.navigate('Alerts');
      }),
    [push, dispatch, navigation, openTarget],
  );
}
