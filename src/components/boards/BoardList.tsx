import { FlashList } from '@shopify/flash-list';
import type { BoardQuery, BoardRow } from '@ski/contract';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BoardResult } from '../../hooks/useServerQuery';
import { Button, Spinner, StateMessage } from '../common';
import { SHOWS_NEW_ROWS } from '../day/listStyles';
import { joinPages } from '../../services/boardRules';
import { OwnStanding } from './OwnStanding';
import { RiderRow } from './RiderRow';
import { ServerMessage, type Obstacle } from './ServerMessage';

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

interface BoardListProps {
  board: BoardResult;
  query: BoardQuery;
  obstacle: Obstacle | null;
  header: ReactElement;
  onRowPress: (row: BoardRow) => void;
  /** When the board was asked for. */
  now: number;
}

/** A board, with the rider's own row pinned under it while that is not in view. */
export function BoardList({ board, query, obstacle, header, onRowPress, now }: BoardListProps): ReactElement {
  const { metric, period, ageGroup } = query;
  const { t } = useTranslation();
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } = board;
  const [isPulled, setIsPulled] = useState(false);
  const rows = useMemo(() => (data && !obstacle ? joinPages(data.pages) : []), [data, obstacle]);
  const own = data?.pages[0].own ?? null;
  const [placesInView, setPlacesInView] = useState<(number | null)[]>([]);
  const isOwnInView = placesInView.includes(rows.findIndex((row) => row.profileId === own?.profileId));
  const whyEmpty = period === 'day' && ageGroup === 'under18' ? 'noMinors' : 'empty';

  // The list tells of its end only once, and that may be during a refresh, which the next page must wait for.
  const [rowCountAtEnd, setRowCountAtEnd] = useState<number | null>(null);
  const isNextDue = rowCountAtEnd === rows.length && hasNextPage && !isFetching && !board.isError && !obstacle;
  useEffect(() => {
    if (isNextDue) void fetchNextPage();
  }, [isNextDue, fetchNextPage]);

  function listRow(row: BoardRow): ReactElement {
    const isOwn = row.profileId === own?.profileId;
    return (
      <View testID={isOwn && isOwnInView ? 'own-row' : undefined}>
        <RiderRow {...{ row, metric, isOwn }} onPress={onRowPress} testID="board-row" />
      </View>
    );
  }

  function footer(): ReactElement | null {
    if (obstacle || !hasNextPage) return null;
    if (isFetching) return <Spinner />;
    const label = t(isFetchNextPageError ? 'boards.moreFailed' : 'boards.more');
    return <Button label={label} kind="bare" onPress={() => void fetchNextPage()} />;
  }

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => row.profileId}
        renderItem={({ item }) => listRow(item)}
        extraData={isOwnInView}
        viewabilityConfig={MOSTLY_IN_VIEW}
        onViewableItemsChanged={({ viewableItems }) => setPlacesInView(viewableItems.map(({ index }) => index))}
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
      {data && !obstacle && !isOwnInView && (
        <OwnStanding {...{ own, query, now }} isBarred={data.pages[0].isBarred ?? false} onPress={onRowPress} />
      )}
    </>
  );
}
