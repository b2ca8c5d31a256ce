import { formatTime, type Settings } from '@forereel/core';
import { useNavigation } from '@react-navigation/native';
import range from 'lodash/range';
import { useState } from 'react';
import { useStoreSelector } from '@/hooks/useStore';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { selectIsPro } from '@/store/selectors';
import { PickerSheet } from './PickerSheet';
import { LinkRow } from './rows';

const QUARTER_HOURS = range(24).flatMap(hour =>
  ['00', '15', '30', '45'].map(
    minute => `${String(hour).padStart(2, '0')}:${minute}`,
  ),
);

export function ReminderTimeRow({
  settings: { reminder_time, country },
}: {
  settings: Settings;
}) {
  const navigation = useNavigation();
  const isPro = useStoreSelector(selectIsPro);
  const { updateSettings } = useUpdateSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <LinkRow
        icon="time-outline"
        label="Reminder time"
        note={isPro ? null : 'Choose your own with Pro'}
        value={formatTime(reminder_time, country)}
        isLocked={!isPro}
        onPress={() =>
          isPro ? setIsPickerOpen(true) : navigation.navigate('Paywall')
        }
      />
      {isPickerOpen && (
        <PickerSheet
          title="Reminder time"
          options={QUARTER_HOURS.map(value => ({
            value,
            label: formatTime(value, country),
          }))}
          value={reminder_time}
          onChange={time => updateSettings({ reminder_time: time })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
