import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listRunChoices, type RunChoiceList } from '../../db/runComparisons';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useFormats } from '../../hooks/useFormats';
import { useLastLoaded } from '../../hooks/useLastLoaded';
import { useRunName } from '../../hooks/useRunName';
import { shortResortName } from '../../i18n/shortResortName';
import { Button, Loaded, Segmented, Sheet } from '../common';
import { ScoreRow } from '../day/ScoreRow';

const PAGE_RUNS = 25;

interface RunPickerProps {
  runId: string;
  /** Runs down the same slope are then offered first. */
  hasTwins: boolean;
  onPick: (otherRunId: string) => void;
  onClose: () => void;
}

/** A sheet of the runs that `runId` can be compared with. */
export function RunPicker({ runId, hasTwins, onPick, onClose }: RunPickerProps): ReactElement {
  const { t } = useTranslation();
  const runName = useRunName();
  const formats = useFormats();
  const lists: RunChoiceList[] = hasTwins ? ['sameSlope', 'best', 'recent'] : ['best', 'recent'];
  const [{ list, limit }, setPage] = useState({ list: lists[0], limit: PAGE_RUNS });
  const query = useLastLoaded(
    useDbQuery(['runChoices', runId, list, limit], (db) => listRunChoices(db, runId, list, limit)),
  );
  return (
    <Sheet title={t('run.compare.change')} onClose={onClose}>
      <Segmented
        label={t('run.compare.order')}
        choices={lists.map((value) => ({ value, label: t(`run.compare.${value}`) }))}
        value={list}
        onChange={(chosen) => setPage({ list: chosen, limit: PAGE_RUNS })}
      />
      <Loaded query={query}>
        {(choices) => (
          <View>
            {choices.map((choice) => (
              <ScoreRow
                key={choice.id}
                testID="run-choice"
                title={runName(choice)}
                subtitle={t('run.compare.where', {
                  day: formats.day(choice.dayKey),
                  resort: choice.resortName ? shortResortName(choice.resortName) : t('common.unknownArea'),
                })}
                gRank={choice.gRank}
                gRankLabel={t('common.gRank')}
                onPress={() => onPick(choice.id)}
              />
            ))}
            {choices.length >= limit && (
              <Button
                kind="bare"
                label={t('run.compare.more')}
                onPress={() => setPage({ list, limit: limit + PAGE_RUNS })}
              />
            )}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
