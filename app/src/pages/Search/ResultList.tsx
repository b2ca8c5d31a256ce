import type { SearchGroup, SearchResults, TargetType } from '@forereel/core';
import reject from 'lodash/reject';
import uniqBy from 'lodash/uniqBy';
import { List, type ListProps } from '@/components/List';
import { renderPosterRows } from '@/components/PosterGrid';
import { renderPersonRow, renderStudioRow } from '@/components/profileRows';
import { SectionTitle } from '@/components/SectionTitle';
import { matchTopResult, TopResult } from './TopResult';

interface Props extends Pick<ListProps, 'pagination'> {
  pages: SearchResults[];
  /** The pages are the first few of every group, and not all of one. */
  isPreview: boolean;
  onSelectGroup(group: SearchGroup): void;
}

const GROUP_TITLES = { people: 'People', studios: 'Studios', films: 'Films' };

export function ResultList({
  pages,
  isPreview,
  pagination,
  onSelectGroup,
}: Props) {
  const [firstPage] = pages;
  const top = (isPreview && firstPage?.top) || null;

  function listResults<Group extends SearchGroup>(
    group: Group,
    type: TargetType,
  ) {
    const rows = pages.flatMap<SearchResults[Group][number]>(
      page => page[group],
    );
    return reject(uniqBy(rows, 'id'), matchTopResult(top, type));
  }

  const rows = {
    people: listResults('people', 'person').map(renderPersonRow),
    studios: listResults('studios', 'studio').map(renderStudioRow),
    films: renderPosterRows(listResults('films', 'film'), { canFollow: true }),
  };

  function renderGroup(group: SearchGroup) {
    if (rows[group].length === 0) return null;
    const hasMore = isPreview && firstPage?.next_offsets[group] !== null;
    const action = {
      label: 'See all',
      'aria-label': `See all ${group}`,
      onPress: () => onSelectGroup(group),
    };
    return [
      <SectionTitle
        key="title"
        title={GROUP_TITLES[group]}
        action={hasMore ? action : undefined}
      />,
      rows[group],
    ];
  }

  return (
    <List pagination={pagination}>
      {top && firstPage && <TopResult results={firstPage} />}
      {firstPage?.group_order.map(renderGroup)}
    </List>
  );
}
