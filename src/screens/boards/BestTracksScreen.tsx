import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BestTracksMap } from '../../components/boards/BestTracksMap';
import { ServerMessage, useObstacle } from '../../components/boards/ServerMessage';
import { Screen, StateMessage } from '../../components/common';
import { useBestTracks } from '../../hooks/useBestTracks';
import { useFormats } from '../../hooks/useFormats';
import { useFreshBoards } from '../../hooks/useFreshBoards';
import { shortResortName } from '../../i18n/shortResortName';
import type { ScreenProps } from '../../app/routes';

export function BestTracksScreen({ route: { params } }: ScreenProps<'BestTracks'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  useFreshBoards();
  const { data, isPending, isError } = useBestTracks(params);
  const obstacle = useObstacle({ isPending, hasFailed: isError });
  const period = params.period === 'day' ? formats.day(params.periodKey) : params.periodKey;
  const hasMap = !obstacle && data !== undefined && data.tracks.length > 0;
  return (
    <Screen
      title={t('boards.tracks.title')}
      subtitle={data ? `${shortResortName(data.resort.name)} · ${period}` : period}
      scrolls={!hasMap}
    >
      {obstacle && <ServerMessage obstacle={obstacle} />}
      {hasMap && <BestTracksMap tracks={data.tracks} profileId={params.profileId} />}
      {!obstacle && !hasMap && (
        <StateMessage icon="map-outline" title={t('boards.tracks.empty.title')} body={t('boards.tracks.empty.body')} />
      )}
    </Screen>
  );
}
