import './testHook';
import i18next from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import preview from '../i18n/en/preview.json';
import { themedStyles } from '../theme';
import { PreviewBar } from './PreviewBar';
import { PreviewSheet } from './PreviewSheet';
import { ShownNotifications } from './ShownNotifications';
import { usePreview } from './store';

/** The widest phone that the app is laid out for. */
const PHONE_WIDTH = 430;

i18next.addResourceBundle('en', 'translation', { preview });

/** Holds the app in a phone-width column, under the preview's bar. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isSheetOpen = usePreview((state) => state.isSheetOpen);
  return (
    <View style={styles.window}>
      <View style={styles.phone}>
        <PreviewBar />
        <ShownNotifications />
        <View style={styles.app}>{children}</View>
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
