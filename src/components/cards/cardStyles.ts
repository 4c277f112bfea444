import type { TextStyle, ViewStyle } from 'react-native';
import { FONT } from '../../theme';
import { CARD_GRID, type CardTheme } from '../../theme/cardThemes';

const LARGEST_TITLE = 28;
/** Over the root of a title's length, this is the size at which even the widest letters leave room for the rest. */
const TITLE_ROOM = 124;
const LARGEST_LEAD = 68;
/** Over its length, this is the size at which a season's vertical leaves the route as much room as a G-Rank does. */
const LEAD_ROOM = 4 * LARGEST_LEAD;

type CardStyles = Record<'card' | 'top' | 'head' | 'middle' | 'score' | 'route' | 'stats', ViewStyle> &
  Record<'masthead' | 'title' | 'note' | 'label' | 'lead' | 'leadUnit' | 'credit' | 'figure' | 'unit', TextStyle>;

/** A card's styles at `scale` points to one step of its grid. */
export function cardStyles(theme: CardTheme, scale: number, title: string, lead: string): CardStyles {
  function type(fontFamily: string, size: number, color: string, tracking: number = 0): TextStyle {
    const fontSize = size * scale;
    return { fontFamily, color, fontSize, lineHeight: fontSize * 1.22, letterSpacing: fontSize * tracking };
  }
  const capitals = (color: string): TextStyle => ({ ...type(FONT.bold, 10, color, 0.12), textTransform: 'uppercase' });
  const titleSize = Math.min(LARGEST_TITLE, TITLE_ROOM / Math.sqrt([...title].length));
  return {
    card: {
      width: CARD_GRID.width * scale,
      height: CARD_GRID.height * scale,
      paddingHorizontal: 24 * scale,
      overflow: 'hidden',
      backgroundColor: theme.ground,
    },
    top: { height: 46 * scale, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    head: { gap: 2 * scale, marginTop: 12 * scale },
    middle: { flex: 1, flexDirection: 'row', alignItems: 'center', marginVertical: 8 * scale },
    score: { minWidth: 110 * scale },
    route: { flex: 1, alignSelf: 'stretch', marginLeft: 14 * scale },
    stats: {
      height: 78 * scale,
      marginTop: 14 * scale,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    masthead: capitals(theme.masthead),
    title: type(FONT.black, titleSize, theme.ink, -0.012),
    note: type(FONT.medium, 12, theme.inkSoft),
    label: capitals(theme.inkSoft),
    lead: type(FONT.black, Math.min(LARGEST_LEAD, LEAD_ROOM / lead.length), theme.gRank, -0.045),
    leadUnit: type(FONT.bold, 18, theme.inkSoft),
    credit: { ...type(FONT.medium, 7, theme.inkSoft), position: 'absolute', right: 24 * scale, bottom: 4 * scale },
    figure: type(FONT.black, 23, theme.ink, -0.02),
    unit: type(FONT.bold, 12, theme.inkSoft),
  };
}
