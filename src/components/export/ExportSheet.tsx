import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { appDatabase } from '../../db/appDatabase';
import { useRunName } from '../../hooks/useRunName';
import { reportError } from '../../services/crashReports';
import { EXPORT_FORMATS, exportGpx, exportRideLog, type ExportFormat } from '../../services/exportRuns';
import { shareText } from '../../services/shareFile';
import { RADIUS, SPACE, themedStyles, usePalette } from '../../theme';
import { Icon, Sheet, Text, Touchable } from '../common';

const CHOICES = [
  { format: 'gpx', icon: 'map-outline' },
  { format: 'rideLog', icon: 'pulse' },
] as const;

interface ExportSheetProps {
  runIds: string[];
  /** The file's name without its extension. */
  fileStem: string;
  onClose: () => void;
}

/** Hands some runs to the share sheet, as GPX or as a ride log. */
export function ExportSheet({ runIds, fileStem, onClose }: ExportSheetProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const runName = useRunName();
  const sharing = useMutation({
    async mutationFn(format: ExportFormat) {
      const { extension, mimeType } = EXPORT_FORMATS[format];
      const text = format === 'gpx' ? exportGpx(appDatabase, runIds, runName) : exportRideLog(appDatabase, runIds);
      await shareText(`${fileStem}.${extension}`, mimeType, await text);
    },
    onSuccess: onClose,
    onError: (error) => reportError(error),
  });
  return (
    <Sheet title={t('record.export.title', { count: runIds.length })} onClose={onClose}>
      {CHOICES.map(({ format, icon }) => (
        <Touchable
          key={format}
          testID={`export-${format}`}
          style={styles.choice}
          disabled={sharing.isPending}
          onPress={() => sharing.mutate(format)}
        >
          {sharing.isPending && sharing.variables === format ? (
            <ActivityIndicator color={palette.brandInk} aria-label={t('common.loading')} />
          ) : (
            <Icon name={icon} tone="brandInk" />
          )}
          <View style={styles.words}>
            <Text variant="heading">{t(`record.export.${format}.title`)}</Text>
            <Text variant="caption" tone="inkSoft">
              {t(`record.export.${format}.body`)}
            </Text>
          </View>
        </Touchable>
      ))}
      <Text variant="caption" tone={sharing.isError ? 'bad' : 'inkSoft'} role={sharing.isError ? 'alert' : undefined}>
        {t(sharing.isError ? 'record.export.failed' : 'record.export.privacy')}
      </Text>
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    padding: SPACE.lg,
    borderRadius: RADIUS.md,
    backgroundColor: palette.inset,
  },
  words: { flex: 1, gap: 2 },
}));
