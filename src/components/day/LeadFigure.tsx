import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NO_VALUE } from '../../i18n/formats';
import { Text, type Stat } from '../common';

/** The one huge figure of a day or a season. */
export function LeadFigure({ label, value, unit, note, testID }: Stat & { note?: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="section" tone="inkSoft" isTight>
        {label}
      </Text>
      <Text variant="hero" tone={value === NO_VALUE ? 'inkSoft' : 'ink'} testID={testID}>
        {value}
        {unit ? <Text variant="title" tone="inkSoft">{`\u00a0${unit}`}</Text> : null}
      </Text>
      {note ? (
        <Text variant="caption" tone="inkSoft">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
