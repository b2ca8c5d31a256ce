import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Feed: undefined;
  Search: { focus?: boolean } | undefined;
  Calendar: undefined;
  Library: undefined;
};

export type StackParams = {
  Welcome: { token?: string } | undefined;
  CountrySetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Film: { id: string };
  Credits: { id: string; section: 'cast' | 'crew' };
  Person: { id: string };
  Studio: { id: string };
  Alerts: undefined;
  Settings: undefined;
  ListImport: undefined;
  Paywall: undefined;
};

export type PageProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

declare global {
  // React Navigation types useNavigation() through this global namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
