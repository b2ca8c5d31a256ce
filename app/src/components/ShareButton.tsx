import type { Follow } from '@forereel/core';
import { useServices } from '@/services/context';
import { IconButton } from './IconButton';

export function ShareButton({ target }: { target: Follow }) {
  const { apiUrl, shareLink } = useServices();
  const url = `${apiUrl}/open/${target.target_type}/${encodeURIComponent(target.target_id)}`;
  return (
    <IconButton
      icon="share-outline"
      label={`Share ${target.name}`}
      size={24}
      onPress={() => shareLink(target.name, url)}
    />
  );
}
