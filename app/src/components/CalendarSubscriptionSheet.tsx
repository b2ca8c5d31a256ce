import { Platform, View } from 'react-native';
import tw from 'twrnc';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useStoreSelector } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { api } from '@/store/api';
import { selectAccount } from '@/store/selectors';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { Text } from './Text';

function SubscribeButton({ calendarUrl }: { calendarUrl: string }) {
  const openUrl = useOpenUrl();
  const webcalUrl = calendarUrl.replace(/^https?/, 'webcal');
  if (Platform.OS === 'ios') {
    return (
      <Button
        label="Add to Apple Calendar"
        onPress={() => openUrl(webcalUrl)}
      />
    );
  }

  const googleUrl = `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcalUrl)}`;
  return (
    <Button label="Add to Google Calendar" onPress={() => openUrl(googleUrl)} />
  );
}

export function CalendarSubscriptionSheet({
  onDismiss,
}: {
  onDismiss(): void;
}) {
  const { shareLink } = useServices();
  const calendarUrl = useStoreSelector(
    state => selectAccount(state)?.calendar_url,
  );
  const [setSubscription, { isLoading, error }] =
    api.useSetCalendarSubscriptionMutation();

  return (
    <Sheet title="Add to your calendar" onDismiss={onDismiss}>
      <View style={tw`gap-3 px-4`}>
        <Text color="secondary">
          A private address keeps these dates in Apple or Google Calendar and
          moves them when a film moves. Anyone who has it can see your dates.
        </Text>
        <Text variant="caption" color="muted">
          Google Calendar adds it only on a computer, and can take a day or more
          to refresh. Films without an exact day are left out.
        </Text>
        <ErrorText>{error?.message}</ErrorText>
        {calendarUrl ? (
          <>
            <Text selectable variant="caption" color="muted">
              {calendarUrl}
            </Text>
            <SubscribeButton calendarUrl={calendarUrl} />
            <Button
              label="Share address"
              variant="secondary"
              onPress={() => shareLink('Forereel calendar', calendarUrl)}
            />
            <Button
              label="Turn off this address"
              variant="text"
              isLoading={isLoading}
              onPress={() => setSubscription(false)}
            />
          </>
        ) : (
          <Button
            label="Create private address"
            isLoading={isLoading}
            onPress={() => setSubscription(true)}
          />
        )}
      </View>
    </Sheet>
  );
}
