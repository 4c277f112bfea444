import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NO_VALUE } from '../../i18n/formats';
import type { Palette } from '../../theme';
import { Text, type Stat } from '../common';

export function HeroFigure({ value, unit, tone, testID }: Omit<Stat, 'label'> & { tone: keyof Palette }): ReactElement {
  return (
    <Text variant="hero" tone={tone} testID={testID}>
      {value}
      {unit ? <Text variant="title" tone="inkSoft">{`\u00a0${unit}`}</Text> : null}
    </Text>
  );
}

/** The one huge figure of a run, a day or a season. */
export function LeadFigure({ label, value, unit, note, testID }: Stat & { note?: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="section" tone="inkSoft" isTight>
        {label}
      </Text>
      <HeroFigure {...{ value, unit, testID }} tone={value === NO_VALUE ? 'inkSoft' : 'ink'} />
      {note ? (
        <Text variant="caption" tone="inkSoft">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
