import '../../preview/testHook';
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import de from '../../i18n/de/preview.json';
import en from '../../i18n/en/preview.json';
import fr from '../../i18n/fr/preview.json';
import { themedStyles } from '../../theme';
import { PreviewBar } from './PreviewBar';
import { PreviewSheet } from './PreviewSheet';
import { ShownNotifications } from './ShownNotifications';
import { usePreview } from '../../preview/store';

/** The widest phone that the app is laid out for. */
const PHONE_WIDTH = 430;

for (const [language, preview] of Object.entries({ en, de, fr })) {
  i18next.addResourceBundle(language, 'translation', { preview });
}
// Screen readers take their voice from it, and the browser its hyphenation.
i18next.on('languageChanged', (language) => (document.documentElement.lang = language));

/** Holds the app in a phone-width column, under the preview's bar. It is the bar that keeps clear of a notch. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isSheetOpen = usePreview((state) => state.isSheetOpen);
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.window}>
      <View style={[styles.phone, { paddingTop: insets.top }]}>
        <PreviewBar />
        <ShownNotifications />
        <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
          <View style={styles.app}>{children}</View>
        </SafeAreaInsetsContext>
      </View>
      {isSheetOpen && <PreviewSheet />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.raised },
  phone: { flex: 1, width: '100%', maxWidth: PHONE_WIDTH, backgroundColor: palette.page },
  app: { flex: 1, overflow: 'hidden' },
}));
