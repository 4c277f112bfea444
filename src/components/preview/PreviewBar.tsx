import { dayKeyAt } from '@ski/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '../common';
import { useFormats } from '../../hooks/useFormats';
import type { Formats } from '../../i18n/formats';
import { FONT, SPACE, themedStyles } from '../../theme';
import { usePreview, type PreviewState } from '../../preview/store';

interface Status {
  icon: IconName;
  title: string;
  detail: string;
}

function statusOf({ replay, playback, source, speed }: PreviewState, t: TFunction, formats: Formats): Status {
  if (!replay) {
    const name = source.kind === 'file' ? source.name : t(`preview.sources.${source.kind}`);
    return { icon: 'flask', title: t('preview.bar.ready'), detail: t('preview.bar.willReplay', { source: name }) };
  }
  const { startT, endT, nowT } = replay;
  if (nowT >= endT) return { icon: 'flag', title: t('preview.bar.ended'), detail: t('preview.bar.stopHint') };
  if (playback === 'fileLost') {
    return { icon: 'alert-circle', title: t('preview.bar.fileLost'), detail: t('preview.bar.fileLostHint') };
  }
  const detail = t('preview.bar.progress', {
    done: formats.elapsed(nowT - startT),
    length: formats.elapsed(endT - startT),
    day: formats.shortDay(dayKeyAt(nowT)),
    time: formats.timeOfDay(nowT),
  });
  if (playback === 'held') return { icon: 'pause', title: t('preview.bar.held'), detail };
  const pace = t(`preview.speed.${speed === 'max' ? 'atMax' : speed}`);
  return { icon: 'play-forward', title: t('preview.bar.playing', { speed: pace }), detail };
}

export function PreviewBar(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const state = usePreview();
  const { icon, title, detail } = statusOf(state, t, useFormats());
  const { replay } = state;
  return (
    <Touchable
      testID="preview-bar"
      aria-label={`${t('preview.bar.open')}. ${title}`}
      style={styles.bar}
      onPress={() => usePreview.setState({ isSheetOpen: true })}
    >
      <Icon name={icon} size={18} tone="inkSoft" />
      <View style={styles.text}>
        <Text variant="caption" style={styles.title} testID="preview-status">
          {title}
        </Text>
        <Text variant="caption" tone="inkSoft" numberOfLines={2} style={replay && styles.figures}>
          {detail}
        </Text>
      </View>
      <Icon name="options" size={20} />
      {replay && (
        <View
          style={[
            styles.progress,
            { width: `${(100 * (replay.nowT - replay.startT)) / (replay.endT - replay.startT)}%` },
          ]}
        />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xs,
    backgroundColor: palette.inset,
  },
  text: { flex: 1 },
  title: { fontFamily: FONT.bold },
  figures: { fontVariant: ['tabular-nums'] },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 2, backgroundColor: palette.ink },
}));
