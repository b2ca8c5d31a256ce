import { type Role, ROLE_LABELS } from '@forereel/core';

export function formatRoles(roles: readonly Role[]) {
  return roles.map(role => ROLE_LABELS[role]).join(', ');
}

export function formatInitials(name: string) {
  // Spreading splits by code point, which keeps a character outside the BMP whole.
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters)
    .join('')
    .toUpperCase();
}
