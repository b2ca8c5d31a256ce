import { type Follow, ROLE_LABELS, roleSchema } from '@forereel/core';
import xor from 'lodash/xor';
import { useState } from 'react';
import tw from 'twrnc';
import { useStoreDispatch } from '@/hooks/useStore';
import { optionsFollowChanged } from '@/store/slices/overlays';
import { submitWrite } from '@/store/submitWrite';
import { Button } from './Button';
import { closeSheet } from './openSheets';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function FollowOptionsSheet({ follow }: { follow: Follow }) {
  const dispatch = useStoreDispatch();
  const [selectedRoles, setSelectedRoles] = useState(follow.roles ?? []);
  const [alerts, setAlerts] = useState(follow.alerts);

  function saveOptions() {
    const roles = roleSchema.options.filter(role =>
      selectedRoles.includes(role),
    );
    dispatch(
      submitWrite({
        type: 'follow',
        follow: { ...follow, alerts, roles: roles.length > 0 ? roles : null },
      }),
    );
    closeSheet();
  }

  return (
    <Sheet
      title={`Following ${follow.name}`}
      onDismiss={() => dispatch(optionsFollowChanged(null))}
    >
      <OptionRow
        role="radio"
        label="Feed and alerts"
        isChecked={alerts}
        onPress={() => setAlerts(true)}
      />
      <OptionRow
        role="radio"
        label="Feed only"
        isChecked={!alerts}
        onPress={() => setAlerts(false)}
      />
      {follow.target_type === 'person' && (
        <>
          <Text
            role="heading"
            variant="label"
            color="muted"
            style={tw`px-4 pt-4 pb-1`}
          >
            Include their films as
          </Text>
          <OptionRow
            role="checkbox"
            label="Every role"
            isChecked={selectedRoles.length === 0}
            onPress={() => setSelectedRoles([])}
          />
          {roleSchema.options.map(role => (
            <OptionRow
              key={role}
              role="checkbox"
              label={ROLE_LABELS[role]}
              isChecked={selectedRoles.includes(role)}
              onPress={() => setSelectedRoles(xor(selectedRoles, [role]))}
            />
          ))}
        </>
      )}
      <Button label="Save" onPress={saveOptions} style={tw`mx-4 mt-3`} />
    </Sheet>
  );
}
