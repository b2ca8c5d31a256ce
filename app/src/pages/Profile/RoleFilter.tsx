import { type PersonDetail, type Role, ROLE_LABELS } from '@forereel/core';
import { View } from 'react-native';
import tw from 'twrnc';
import { FilterChips } from '@/components/FilterChips';

interface Props {
  roles: PersonDetail['roles'];
  value: Role | undefined;
  onChange(role: Role | undefined): void;
}

export function RoleFilter({ roles, ...selection }: Props) {
  if (roles.length < 2) return null;
  const options = [
    { value: undefined, label: 'All' },
    ...roles.map(({ role, film_count }) => ({
      value: role,
      label: `${ROLE_LABELS[role]} (${film_count})`,
    })),
  ];
  return (
    <View style={tw`pt-3`}>
      <FilterChips options={options} {...selection} />
    </View>
  );
}
