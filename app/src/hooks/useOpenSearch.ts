import { useNavigation } from '@react-navigation/native';
import type { TabParams } from '@/constants/routes';

export function useOpenSearch(params?: TabParams['Search']) {
  const navigation = useNavigation();
  return () =>
    navigation.navigate('Tabs', { screen: 'Search', params }, { pop: true });
}
