import { SIMULATED_RESORT } from '@ski/engine/simulator';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Segmented, Text } from '../common';
import { pickRideFile } from '../../preview/pickRideFile';
import { PRESET_RUNS } from '../../preview/scripts';
import { usePreview, type Source } from '../../preview/store';

const KINDS = ['day', 'short', 'file'] as const;

export function SourceSection(): ReactElement {
  const { t } = useTranslation();
  const source = usePreview((state) => state.source);
  const isReplaying = usePreview((state) => state.replay !== null);
  const [problem, setProblem] = useState<string | null>(null);

  function choose(kind: Source['kind']): void {
    setProblem(null);
    if (kind === 'file') void pickRideFile().then(setProblem);
    else if (kind !== 'script') usePreview.setState({ source: { kind } });
  }

  function hint(): string {
    if (source.kind === 'file') return t('preview.source.fileHint', { name: source.name });
    if (source.kind === 'script') return t('preview.source.scriptHint');
    return t('preview.source.presetHint', { count: PRESET_RUNS[source.kind], resort: SIMULATED_RESORT.name });
  }

  return (
    <Section title={t('preview.source.title')}>
      <Segmented<Source['kind']>
        label={t('preview.source.title')}
        choices={KINDS.map((kind) => ({ value: kind, label: t(`preview.source.${kind}`) }))}
        value={source.kind}
        onChange={choose}
      />
      {problem && (
        <Text variant="caption" tone="bad" role="alert" testID="file-problem">
          {problem}
        </Text>
      )}
      <Text variant="caption" tone="inkSoft" testID="source-hint">
        {hint()} {isReplaying && t('preview.source.nextStart')}
      </Text>
    </Section>
  );
}
