import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { appDatabase } from '../../db/appDatabase';
import { getExportSources, type ExportSubject } from '../../db/exportSources';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useRunName } from '../../hooks/useRunName';
import { reportError } from '../../device/crashReports';
import { EXPORT_FORMATS, exportGpx, exportRideLog, type ExportFormat } from '../../services/exportRuns';
import { shareText } from '../../services/shareFile';
import { RADIUS, SPACE, themedStyles, usePalette } from '../../theme';
import { Icon, Sheet, Text, Touchable } from '../common';

const CHOICES = [
  { format: 'gpx', icon: 'map-outline' },
  { format: 'rideLog', icon: 'pulse' },
] as const;

interface ExportSheetProps {
  subject: ExportSubject;
  /** The file's name without its extension. */
  fileStem: string;
  onClose: () => void;
}

/** Hands a day or a run to the share sheet, as GPX or, where this phone has its motion, as a ride log. */
export function ExportSheet({ subject, fileStem, onClose }: ExportSheetProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const runName = useRunName();
  const { data: sources } = useDbQuery(['exportSources', subject], (db) => getExportSources(db, subject));
  const choices = CHOICES.filter(({ format }) => sources && (format === 'gpx' || sources.hasMotion));
  const sharing = useMutation({
    async mutationFn(format: ExportFormat) {
      const { extension, mimeType } = EXPORT_FORMATS[format];
      const text = format === 'gpx' ? exportGpx(appDatabase, subject, runName) : exportRideLog(appDatabase, subject);
      await shareText(`${fileStem}.${extension}`, mimeType, await text);
    },
    onSuccess: onClose,
    onError: (error) => reportError(error),
  });
  return (
    <Sheet title={t('dayKey' in subject ? 'files.export.dayTitle' : 'files.export.runTitle')} onClose={onClose}>
      {choices.map(({ format, icon }) => (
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
            <Text variant="heading">{t(`files.export.${format}.title`)}</Text>
            <Text variant="caption" tone="inkSoft">
              {t(`files.export.${format}.body`)}
            </Text>
          </View>
        </Touchable>
      ))}
      <Text variant="caption" tone={sharing.isError ? 'bad' : 'inkSoft'} role={sharing.isError ? 'alert' : undefined}>
        {t(sharing.isError ? 'files.export.failed' : 'files.export.privacy')}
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
