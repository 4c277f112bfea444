import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon, Text, Touchable } from '../common';
import { HoldToStop } from './HoldToStop';
import type { Commands } from './useCommands';

const DISC_SIZE = 72;
const HINT_MS = 3000;
/** Longer than a double tap in gloves, whose second tap would otherwise undo the first. */
const DOUBLE_TAP_MS = 800;

/** Pause or Resume, and Stop, fixed under the rider's thumb. */
export function Controls({ isPaused, commands }: { isPaused: boolean; commands: Commands }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [tapCount, setTapCount] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setTapCount(0), HINT_MS);
    return () => clearTimeout(timer);
  }, [tapCount]);
  const [isJustPressed, setIsJustPressed] = useState(false);
  const action = isPaused ? 'resume' : 'pause';

  async function press(): Promise<void> {
    setIsJustPressed(true);
    await commands[action]();
    setTimeout(() => setIsJustPressed(false), DOUBLE_TAP_MS);
  }

  return (
    <View style={styles.bar}>
      {tapCount > 0 && (
        <Text variant="label" centered role="alert">
          {t('record.keepHolding')}
        </Text>
      )}
      <View style={styles.row}>
        <Touchable
          testID={action}
          aria-label={t(`record.${action}`)}
          style={[styles.disc, isPaused && styles.resume]}
          disabled={isJustPressed}
          onPress={press}
        >
          <Icon name={isPaused ? 'play' : 'pause'} size={30} tone={isPaused ? 'onBrand' : 'ink'} />
        </Touchable>
        <HoldToStop onStop={commands.stop} onTap={() => setTapCount(tapCount + 1)} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: palette.rule,
  },
  row: { flexDirection: 'row', gap: SPACE.md },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.raised,
  },
  resume: { backgroundColor: palette.brand },
}));
