import { COUNTDOWN_DAYS, COUNTDOWN_KINDS, joinLabels } from '@forereel/core';
import xor from 'lodash/xor';
import { useState } from 'react';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { COUNTDOWN_LABELS } from '@/constants/alerts';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { LinkRow } from './rows';

export function ReminderDaysRow({ days }: { days: number[] }) {
  const { updateSettings } = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedKinds = COUNTDOWN_KINDS.filter(kind =>
    days.includes(COUNTDOWN_DAYS[kind]),
  );

  return (
    <>
      <LinkRow
        icon="alarm-outline"
        label="Reminder days"
        note={joinLabels(...selectedKinds.map(kind => COUNTDOWN_LABELS[kind]))}
        value={days.length === 0 ? 'Off' : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Reminder days" onDismiss={() => setIsSheetOpen(false)}>
          {COUNTDOWN_KINDS.map(kind => (
            <OptionRow
              key={kind}
              role="checkbox"
              label={COUNTDOWN_LABELS[kind]}
              isChecked={selectedKinds.includes(kind)}
              onPress={() =>
                updateSettings({
                  reminder_days: xor(days, [COUNTDOWN_DAYS[kind]]),
                })
              }
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
