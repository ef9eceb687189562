import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAppTheme } from '@/theme/useAppTheme';

import { Button } from './Button';
import { MessageView } from './MessageView';
import { Notice } from './Notice';
import { Screen } from './Screen';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

function Spinner(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

/** The loading or error state of a query that has not succeeded. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  if (!query.isError) {
    return <Spinner />;
  }
  return (
    <MessageView
      errorIcon="alert-circle-outline"
      title="Couldn’t load this"
      message="Niblick couldn’t read from your phone’s storage. Nothing has been deleted."
      actionLabel="Try again"
      onPress={query.refetch}
    />
  );
}

/** A `QueryFallback` for one part of a screen. */
export function InlineQueryFallback({ query }: QueryFallbackProps): ReactNode {
  if (!query.isError) {
    return <Spinner />;
  }
  return (
    <Notice
      message="Couldn’t load your earlier rounds."
      actionLabel="Try again"
      onPress={query.refetch}
    />
  );
}

interface NextPageButtonProps {
  query: Pick<UseInfiniteQueryResult, 'isFetchNextPageError' | 'isFetching' | 'fetchNextPage'>;
}

/** Ends a list of rounds that has more pages. */
export function NextPageButton({ query }: NextPageButtonProps): ReactNode {
  if (query.isFetchNextPageError) {
    return <InlineQueryFallback query={{ isError: true, refetch: query.fetchNextPage }} />;
  }
  return (
    <Button
      isCompact
      tone="tonal"
      label="Show older rounds"
      isBusy={query.isFetching}
      onPress={query.fetchNextPage}
      style={styles.nextPage}
    />
  );
}

interface QueryFallbackScreenProps extends QueryFallbackProps {
  header: ReactNode;
  hasDarkHeader?: boolean;
}

export function QueryFallbackScreen({
  query,
  ...screenProps
}: QueryFallbackScreenProps): ReactNode {
  return (
    <Screen layout="fixed" {...screenProps}>
      <QueryFallback query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  nextPage: { alignSelf: 'center', marginTop: 4 },
  spinner: { flexGrow: 1, padding: 24 },
});
