import { Platform } from 'react-native';

export const MANAGE_SUBSCRIPTION_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

export const UNCLAIMED_PURCHASE_ROW = {
  icon: 'hourglass-outline',
  color: 'gold',
  label: 'Your purchase is safe',
  note: 'Pro starts as soon as we confirm it.',
} as const;
