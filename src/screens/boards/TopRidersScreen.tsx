import { useFocusEffect } from '@react-navigation/native';
import type { BoardRow } from '@ski/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardFilters, type BoardChoice } from '../../components/boards/BoardFilters';
import { BoardList } from '../../components/boards/BoardList';
import { offeredPeriods } from '../../components/boards/boardRules';
import { OwnStanding } from '../../components/boards/OwnStanding';
import { ServerMessage, useObstacle } from '../../components/boards/ServerMessage';
import { IconButton, Screen } from '../../components/common';
import { useBoard } from '../../hooks/useServerQuery';
import type { ScreenProps } from '../../navigation/routes';
import { refreshServerQueries } from '../../app/cloud';
import { showToast } from '../../stores/toasts';

export function TopRidersScreen({ navigation }: ScreenProps<'TopRiders'>): ReactElement {
  const { t } = useTranslation();
  const [now, setNow] = useState(Date.now);
  const [choice, setChoice] = useState<BoardChoice>(() => ({ metric: 'grank', ...offeredPeriods(now)[0] }));
  const { resortName, ...query } = choice;
  const { period, periodKey, resortId } = query;
  const board = useBoard(query);
  const obstacle = useObstacle({ isPending: board.isPending, hasFailed: board.isError && !board.isFetchNextPageError });
  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      refreshServerQueries();
    }, []),
  );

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
        {...{ board, query, obstacle }}
        header={<BoardFilters choice={choice} now={now} onChange={(change) => setChoice({ ...choice, ...change })} />}
        onRowPress={openTrack}
      />
      {!obstacle && board.data && (
        <OwnStanding own={board.data.pages[0].own} query={query} now={now} onPress={openTrack} />
      )}
    </Screen>
  );
}
