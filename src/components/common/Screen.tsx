import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, themedStyles } from '../../theme';
import { IconButton } from './Button';
import { Text } from './Text';
import { ToastSlot } from './ToastSlot';
import { useKeptInView, type PartLayout } from './useKeptInView';

/** A browser captures a share card from a copy of the whole page, and this leaves the screens out of that copy. */
const UNCAPTURED = Platform.select({ web: { dataSet: { html2canvasIgnore: true } } });

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab's first screen has a large title and no way back. */
  isTabRoot?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** False where the content scrolls by itself or fills the screen. It then gets no gutter. */
  scrolls?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** The layout of a child that a footer must not cover when it appears. */
  keptInView?: PartLayout;
  children: ReactNode;
}

/** The frame of a screen inside the tabs: its header, clear of the status bar, over content that stays above the keyboard. */
export function Screen({
  title,
  subtitle,
  isTabRoot,
  actions,
  scrolls = true,
  footer,
  keptInView,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const scrollProps = useKeptInView(keptInView);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page} {...UNCAPTURED}>
      <View style={[styles.header, isTabRoot && styles.rootHeader, !actions && styles.bareEnd, { marginTop: top }]}>
        {!isTabRoot && <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />}
        <ToastSlot>
          <Text variant={isTabRoot ? 'display' : 'heading'} role="heading" numberOfLines={2} isTight>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="inkSoft" numberOfLines={2} isTight>
              {subtitle}
            </Text>
          ) : null}
        </ToastSlot>
        {actions}
      </View>
      {scrolls ? (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" {...scrollProps}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  rootHeader: { minHeight: 64, paddingLeft: SPACE.gutter, paddingTop: SPACE.md },
  bareEnd: { paddingRight: SPACE.gutter },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xxxl,
  },
}));
