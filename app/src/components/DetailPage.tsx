import type { Follow } from '@forereel/core';
import { type ReactNode, useState } from 'react';
import { ActionBar } from './ActionBar';
import { List, type ListProps } from './List';
import { PageHeader } from './PageHeader';
import { ShareButton } from './ShareButton';
import { StatusBanner } from './StatusBanner';

/** The scroll offset by which the title in a page's first row has left the screen. */
const TITLE_OFFSET = 120;

interface Props extends Pick<ListProps, 'children' | 'pagination'> {
  target: Follow;
  fetchedAt: number;
  /** The buttons beside Follow. */
  actions?: ReactNode;
}

/** The frame of a film's, person's or studio's page. Its title moves into the header on scrolling. */
export function DetailPage({
  target,
  fetchedAt,
  actions,
  ...listProps
}: Props) {
  const [isTitleInHeader, setIsTitleInHeader] = useState(false);
  return (
    <>
      <PageHeader title={isTitleInHeader ? target.name : undefined}>
        <ShareButton target={target} />
      </PageHeader>
      <StatusBanner fetchedAt={fetchedAt} />
      <List
        onScroll={event =>
          setIsTitleInHeader(event.nativeEvent.contentOffset.y > TITLE_OFFSET)
        }
        {...listProps}
      />
      <ActionBar target={target}>{actions}</ActionBar>
    </>
  );
}
