import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Spinner } from '../../components/common';
import { useCommands } from '../../components/record/useCommands';
import { useWhereabouts } from '../../components/record/useWhereabouts';
import { useFormats } from '../../hooks/useFormats';
import { useWholeDay } from '../../hooks/useWholeDay';
import { shortResortName } from '../../i18n/shortResortName';
import { followLiveFigures, useRecording } from '../../app/recordingStore';
import { ReadyView } from './ReadyView';
import { RecordingView } from './RecordingView';

/** Home shows the recording in place, so that the tabs stay usable on the lift. */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const isLoaded = useRecording((status) => status.isLoaded);
  const dayKey = useRecording((status) => status.dayKey);
  const session = useRecording((status) => status.session);
  const today = useWholeDay(dayKey);
  const { fix, resortName } = useWhereabouts();
  const commands = useCommands();
  useFocusEffect(followLiveFigures);

  const shared = { dayKey, today, fix, commands };
  return (
    <Screen
      isTabRoot
      scrolls={false}
      title={resortName ? shortResortName(resortName) : t('common.unknownArea')}
      subtitle={formats.day(dayKey)}
    >
      {!isLoaded ? <Spinner /> : session ? <RecordingView session={session} {...shared} /> : <ReadyView {...shared} />}
    </Screen>
  );
}
