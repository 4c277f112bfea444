import { fromPolyline } from '@ski/contract';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type LayoutRectangle, type TextProps } from 'react-native';
import type { CardContent } from '../../db/cards';
import { useMountainShapes } from '../../hooks/useMountainShapes';
import { mainAreaBounds } from '../../services/map/areas';
import { CARD_GRID, CARD_THEMES, type CardThemeName } from '../../theme/cardThemes';
import { Badges } from './Badges';
import { CardBackdrop } from './CardBackdrop';
import { CardRoute } from './CardRoute';
import { cardStyles } from './cardStyles';
import { useCardWords } from './useCardWords';

/** A card is a picture, so the system's font size must not change it. */
function Print(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} {...props} />;
}

interface ShareCardProps {
  content: CardContent;
  themeName: CardThemeName;
  width: number;
}

export const ShareCard = memo(function ShareCard({ content, themeName, width }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const words = useCardWords(content);
  const [routeBox, setRouteBox] = useState<LayoutRectangle | null>(null);
  const theme = CARD_THEMES[themeName];
  const scale = width / CARD_GRID.width;
  const styles = cardStyles(theme, scale, words.title, words.lead.value);
  const lines = useMemo(() => {
    const width = (content.polylines.length > 1 ? 2 : 3) * scale;
    return content.polylines.map((polyline, index) => ({
      id: String(index),
      coordinates: fromPolyline(polyline),
      color: theme.route,
      width,
    }));
  }, [content.polylines, theme, scale]);
  const bounds = useMemo(() => mainAreaBounds(lines), [lines]);
  const mountain = useMountainShapes(bounds);
  return (
    <View style={styles.card} testID="card-face">
      <CardBackdrop themeName={themeName} scale={scale} />
      <View style={styles.top}>
        <Print style={styles.masthead}>{t('common.appName')}</Print>
        <Print style={styles.masthead}>{words.kind}</Print>
      </View>
      <View style={styles.head}>
        <Print style={styles.title} testID="card-title">
          {words.title}
        </Print>
        <Print style={styles.note} numberOfLines={2}>
          {words.subtitle}
        </Print>
      </View>
      <View style={styles.middle}>
        <View style={styles.score} accessible>
          <Print style={styles.label}>{words.lead.label}</Print>
          <Print style={styles.lead} testID={words.lead.testID}>
            {words.lead.value}
            {words.lead.unit ? <Print style={styles.leadUnit}>{` ${words.lead.unit}`}</Print> : null}
          </Print>
          {words.gRankSource && <Print style={styles.note}>{words.gRankSource}</Print>}
        </View>
        <View style={styles.route} onLayout={({ nativeEvent }) => setRouteBox(nativeEvent.layout)}>
          <View style={StyleSheet.absoluteFill} testID="card-route">
            {routeBox && <CardRoute {...{ lines, bounds, mountain, theme, scale }} size={routeBox} />}
          </View>
        </View>
      </View>
      <Badges
        badges={content.badges}
        fill={theme.badge}
        ink={theme.onBadge}
        fontSize={9.5 * scale}
        allowFontScaling={false}
        testID="card-badges"
      />
      <View style={styles.stats}>
        {words.stats.map(({ label, value, unit, testID }) => (
          <View key={label} accessible>
            <Print style={styles.figure} testID={testID}>
              {value}
              {unit ? <Print style={styles.unit}>{` ${unit}`}</Print> : null}
            </Print>
            <Print style={styles.label}>{label}</Print>
          </View>
        ))}
      </View>
      {mountain.length > 0 && <Print style={styles.credit}>{t('mountain.credit')}</Print>}
    </View>
  );
});
