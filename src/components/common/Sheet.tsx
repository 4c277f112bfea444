import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { IconButton } from './Button';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Keeps a stray tap outside from closing it, where that would lose typed text. */
  holdsInput?: boolean;
  children: ReactNode;
}

/** A panel over the foot of the screen, shown for as long as it is mounted. It also serves for confirmations. */
export function Sheet({ title, onClose, holdsInput, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          style={StyleSheet.absoluteFill}
          onPress={onClose}
          disabled={holdsInput}
          focusable={false}
          aria-hidden
        />
        <View style={[styles.panel, { paddingBottom: bottom }]}>
          <View style={styles.header}>
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: palette.scrim },
  panel: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '88%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.sm,
    paddingTop: SPACE.md,
  },
  title: { flex: 1 },
  content: { gap: SPACE.md, padding: SPACE.gutter, paddingTop: SPACE.sm },
}));
