import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { DAY_DISTANCE_M, DAY_VERTICAL_M, type AchievementCode } from '../../db/achievementRules';
import type { Badge } from '../../db/achievements';
import { useFormats } from '../../hooks/useFormats';
import { FONT, RADIUS } from '../../theme';
import type { IconName } from '../common';

const ICONS: Record<AchievementCode, IconName> = {
  personalBest: 'trophy',
  seasonDays: 'calendar',
  dayDistance: 'trail-sign',
  dayVertical: 'trending-down',
  firstRun: 'flag',
};

interface BadgesProps {
  badges: readonly Badge[];
  fill: string;
  ink: string;
  /** Every other length follows from it. */
  fontSize: number;
  allowFontScaling: boolean;
  testID: string;
}

/** A row of pills, for a screen or a card. */
export function Badges({ badges, fill, ink, fontSize, allowFontScaling, testID }: BadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  if (badges.length === 0) return null;
  const goals = {
    distance: formats.goal('distance', DAY_DISTANCE_M).text,
    vertical: formats.goal('vertical', DAY_VERTICAL_M).text,
  };
  const gap = fontSize * 0.45;
  return (
    <View
      role="list"
      aria-label={t('cards.badgesLabel')}
      testID={testID}
      style={{ flexDirection: 'row', flexWrap: 'wrap', gap }}
    >
      {badges.map(({ code, count }) => {
        const name = t(`cards.badges.${code}`, goals);
        return (
          <View
            key={code}
            role="listitem"
            style={{
              flexDirection: 'row',
              alignItems: 'center',
              flexShrink: 1,
              gap,
              paddingVertical: gap,
              paddingHorizontal: 2 * gap,
              borderRadius: RADIUS.pill,
              backgroundColor: fill,
            }}
          >
            <Ionicons name={ICONS[code]} size={fontSize * 1.1} color={ink} aria-hidden />
            <Text
              allowFontScaling={allowFontScaling}
              maxFontSizeMultiplier={2}
              style={{ flexShrink: 1, fontFamily: FONT.bold, fontSize, lineHeight: fontSize * 1.3, color: ink }}
            >
              {count > 1 ? t('cards.repeatedBadge', { name, count }) : name}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
