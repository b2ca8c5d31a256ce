import type { ReactElement } from 'react';
import { AfterFeedPreview } from '@/components/AfterFeedPreview';
import { PageErrorBoundary } from './PageErrorBoundary';

/** Every other page reads the stored lists, or is checked against them. */
const PREVIEW_ROUTES = ['Tabs', 'Feed'];

interface Props {
  route: { name: string };
  children: ReactElement;
}

/** The `screenLayout` of both navigators. */
export function renderPageLayout({ route, children }: Props) {
  return (
    <PageErrorBoundary>
      {PREVIEW_ROUTES.includes(route.name) ? (
        children
      ) : (
        <AfterFeedPreview>{children}</AfterFeedPreview>
      )}
    </PageErrorBoundary>
  );
}
