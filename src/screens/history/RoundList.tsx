import type { ReactElement, ReactNode } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import { NextPageButton, QueryFallback } from '@/components/QueryFallback';
import { RoundListItem } from '@/components/round/RoundListItem';
import { Section } from '@/components/Section';
import type { RoundOverview } from '@/domain/roundOverview';
import { formatMonth } from '@/format/dates';
import { useRoundPages } from '@/hooks/queries';

import { LIST_STYLES } from './listStyles';

export function RoundList({ courseId }: { courseId: string | undefined }): ReactNode {
  const query = useRoundPages({ courseId });
  const overviews = query.data;
  if (overviews === undefined || query.isRefetchError) {
    return <QueryFallback query={query} />;
  }

  function renderRound({ item, index }: ListRenderItemInfo<RoundOverview>): ReactElement {
    const month = formatMonth(item.startedAt);
    const previousItem = overviews?.[index - 1];
    const listItem = <RoundListItem overview={item} />;
    return previousItem && formatMonth(previousItem.startedAt) === month ? (
      listItem
    ) : (
      <Section title={month}>{listItem}</Section>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlatList
      testID="round-list"
      data={overviews}
      renderItem={renderRound}
      initialNumToRender={4}
      windowSize={7}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={query.hasNextPage ? <NextPageButton query={query} /> : null}
      contentContainerStyle={LIST_STYLES.content}
    />
  );
}
