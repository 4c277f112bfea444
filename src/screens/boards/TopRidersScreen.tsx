import type { BoardRow } from '@ski/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardFilters, type BoardChoice } from '../../components/boards/BoardFilters';
import { BoardList } from '../../components/boards/BoardList';
import { offeredPeriods, periodAsOf } from '../../services/boardRules';
import { ServerMessage, useObstacle } from '../../components/boards/ServerMessage';
import { IconButton, Screen } from '../../components/common';
import { useFreshBoards } from '../../hooks/useFreshBoards';
import { useBoard } from '../../hooks/useServerQuery';
import type { ScreenProps } from '../../app/routes';
import { showToast } from '../../stores/toasts';

export function TopRidersScreen({ navigation }: ScreenProps<'TopRiders'>): ReactElement {
  const { t } = useTranslation();
  const now = useFreshBoards();
  const [chosen, setChosen] = useState<{ board: BoardChoice; at: number }>(() => ({
    board: { metric: 'grank', ...offeredPeriods(now)[0] },
    at: now,
  }));
  const choice = useMemo(() => ({ ...chosen.board, ...periodAsOf(now, chosen.board, chosen.at) }), [chosen, now]);
  const { resortName, ...query } = choice;
  const { period, periodKey, resortId } = query;
  const board = useBoard(query);
  const obstacle = useObstacle({ isPending: board.isPending, hasFailed: board.isError && !board.isFetchNextPageError });

  function openTrack({ resort, profileId }: BoardRow): void {
    if (resort) navigation.navigate('BestTracks', { resortId: resort.id, profileId, period, periodKey });
    else showToast(t('boards.noTrackOutside'));
  }

  if (obstacle === 'offline' || obstacle === 'signedOut') {
    return (
      <Screen title={t('common.tabs.boards')} isTabRoot>
        <ServerMessage obstacle={obstacle} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('common.tabs.boards')}
      isTabRoot
      scrolls={false}
      actions={
        resortId !== undefined && (
          <IconButton
            icon="map-outline"
            label={t('boards.tracks.title')}
            onPress={() => navigation.navigate('BestTracks', { resortId, period, periodKey })}
          />
        )
      }
    >
      <BoardList
        {...{ board, query, obstacle, now }}
        header={
          <BoardFilters
            choice={choice}
            now={now}
            onChange={(change) => setChosen({ board: { ...choice, ...change }, at: now })}
          />
        }
        onRowPress={openTrack}
      />
    </Screen>
  );
}
