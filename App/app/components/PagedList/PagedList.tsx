import { LoadingIndicator } from '@app/components/LoadingIndicator';
import { Notice } from '@app/components/Notice';
import {
  QueryPlaceholder,
  type QueryState,
} from '@app/components/QueryPlaceholder';
import { ScreenList, type ScreenListProps } from '@app/components/ScreenList';

/** The part of an RTK Query infinite query's result that the list uses. */
export interface PagedQuery extends QueryState {
  isUninitialized: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

interface Props<Item> extends ScreenListProps<Item> {
  query: PagedQuery;
}

/** A `ScreenList` with the paging, loading and error states of `query`. */
export function PagedList<Item>({ query, header, ...listProps }: Props<Item>) {
  const { error, isFetching, hasNextPage } = query;
  const retryAction = {
    label: 'Retry',
    onPress: () => void query.refetch(),
  };

  const errorNotice = error && listProps.items.length > 0 && (
    <Notice
      tone="muted"
      icon="cloud-off-outline"
      message="List may be incomplete"
      action={retryAction}
    />
  );

  return (
    <ScreenList
      {...listProps}
      header={
        (header || errorNotice) && (
          <>
            {header}
            {errorNotice}
          </>
        )
      }
      emptyState={
        <QueryPlaceholder query={query}>
          {listProps.emptyState}
        </QueryPlaceholder>
      }
      footer={hasNextPage && !error ? <LoadingIndicator /> : undefined}
      onRefresh={query.isUninitialized ? undefined : query.refetch}
      onEndReached={
        hasNextPage && !isFetching ? query.fetchNextPage : undefined
      }
    />
  );
}

export function getLoadedItems<Item>(query: {
  currentData?: { pages: { items: Item[] }[] };
}): Item[] {
  return query.currentData?.pages.flatMap(page => page.items) ?? [];
}
