import type { ReactElement } from 'react';
import { badgesOf, listAchievements, type DaySpan } from '../../db/achievements';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useSettings } from '../../stores/settings';
import { usePalette } from '../../theme';
import { Badges } from './Badges';

/** The badges of a day or a season, under its totals. */
export function EarnedBadges({ testID, ...span }: DaySpan & { testID: string }): ReactElement {
  const palette = usePalette();
  const profileId = useSettings((settings) => settings.profileId);
  const { data = [] } = useDbQuery(['achievements', profileId, span], (db) => listAchievements(db, profileId, span));
  return (
    <Badges
      badges={badgesOf(data)}
      fill={palette.award}
      ink={palette.onBrand}
      fontSize={12}
      allowFontScaling
      testID={testID}
    />
  );
}
