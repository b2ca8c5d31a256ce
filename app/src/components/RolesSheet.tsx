import {
  type Follow,
  type Role,
  ROLE_LABELS,
  roleSchema,
} from '@forereel/core';
import xor from 'lodash/xor';
import { useState } from 'react';
import tw from 'twrnc';
import { useStoreDispatch } from '@/hooks/useStore';
import { rolesFollowChanged } from '@/store/slices/overlays';
import { submitWrite } from '@/store/submitWrite';
import { Button } from './Button';
import { OptionRow } from './OptionRow';
import { Sheet, useCloseSheet } from './Sheet';
import { Text } from './Text';

const ALL_ROLES = roleSchema.options;

export function RolesSheet({ follow }: { follow: Follow }) {
  const dispatch = useStoreDispatch();
  const closeSheet = useCloseSheet();
  const [selectedRoles, setSelectedRoles] = useState<Role[]>(
    follow.roles ?? [],
  );

  function saveRoles() {
    const roles = ALL_ROLES.filter(role => selectedRoles.includes(role));
    dispatch(
      submitWrite({
        type: 'follow',
        follow: { ...follow, roles: roles.length > 0 ? roles : null },
      }),
    );
    closeSheet();
  }

  return (
    <Sheet
      title={`Follow ${follow.name} as`}
      onDismiss={() => dispatch(rolesFollowChanged(null))}
    >
      <Text color="muted" style={tw`px-4 pb-2`}>
        Your feed, calendar and alerts include only the roles you choose.
      </Text>
      <OptionRow
        role="checkbox"
        label="Every role"
        isChecked={selectedRoles.length === 0}
        onPress={() => setSelectedRoles([])}
      />
      {ALL_ROLES.map(role => (
        <OptionRow
          key={role}
          role="checkbox"
          label={ROLE_LABELS[role]}
          isChecked={selectedRoles.includes(role)}
          onPress={() => setSelectedRoles(xor(selectedRoles, [role]))}
        />
      ))}
      <Button label="Save" onPress={saveRoles} style={tw`mx-4 mt-3`} />
    </Sheet>
  );
}
