import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export function useIsInForeground() {
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      setIsInForeground(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isInForeground;
}
