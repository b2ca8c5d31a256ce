import type { ReactNode } from 'react';
import { useStoreSelector } from '@/hooks/useStore';
import { selectIsPreviewActive } from '@/store/slices/feedPreview';

/** Mounts `children` once the stored library, feed and outbox are in the store. */
export function AfterFeedPreview({ children }: { children: ReactNode }) {
  return !useStoreSelector(selectIsPreviewActive) && children;
}
