import { FlashList } from '@shopify/flash-list';
import type { BoardQuery, BoardRow } from '@ski/contract';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardResult } from '../../hooks/useServerQuery';
import { Button, Spinner, StateMessage } from '../common';
import { SHOWS_NEW_ROWS } from '../day/listStyles';
import { joinPages } from './boardRules';
import { RiderRow } from './RiderRow';
import { ServerMessage, type Obstacle } from './ServerMessage';

interface BoardListProps {
  board: BoardResult;
  query: BoardQuery;
  obstacle: Obstacle | null;
  header: ReactElement;
  onRowPress: (row: BoardRow) => void;
}

export function BoardList({ board, query, obstacle, header, onRowPress }: BoardListProps): ReactElement {
  const { metric, period, ageGroup } = query;
  const { t } = useTranslation();
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } = board;
  const [isPulled, setIsPulled] = useState(false);
  const rows = useMemo(() => (data && !obstacle ? joinPages(data.pages) : []), [data, obstacle]);
  const ownId = data?.pages[0].own?.profileId;
  const whyEmpty = period === 'day' && ageGroup === 'under18' ? 'noMinors' : 'empty';

  // The list tells of its end only once, and that may be during a refresh, which the next page must wait for.
  const [rowCountAtEnd, setRowCountAtEnd] = useState<number | null>(null);
  const isNextDue = rowCountAtEnd === rows.length && hasNextPage && !isFetching && !board.isError && !obstacle;
  useEffect(() => {
    if (isNextDue) void fetchNextPage();
  }, [isNextDue, fetchNextPage]);

  function footer(): ReactElement | null {
    if (obstacle || !hasNextPage) return null;
    if (isFetching) return <Spinner />;
    const label = t(isFetchNextPageError ? 'boards.moreFailed' : 'boards.more');
    return <Button label={label} kind="bare" onPress={() => void fetchNextPage()} />;
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.profileId}
      renderItem={({ item }) => (
        <RiderRow row={item} metric={metric} isOwn={item.profileId === ownId} onPress={onRowPress} testID="board-row" />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer()}
      ListEmptyComponent={
        obstacle ? (
          <ServerMessage obstacle={obstacle} />
        ) : (
          <StateMessage
            icon="podium-outline"
            title={t(`boards.${whyEmpty}.title`)}
            body={t(`boards.${whyEmpty}.body`)}
          />
        )
      }
      onEndReached={() => setRowCountAtEnd(rows.length)}
      refreshing={isPulled}
      onRefresh={() => {
        setIsPulled(true);
        void refetch().then(() => setIsPulled(false));
      }}
      maintainVisibleContentPosition={SHOWS_NEW_ROWS}
      // The resort sheet is in the header, and its first tap would otherwise only close the keyboard.
      keyboardShouldPersistTaps="handled"
      testID="board"
    />
  );
}
