import {
  EQUIPMENT,
  STANCES,
  birthYearSchema,
  countrySchema,
  dayKeyAt,
  displayNameSchema,
  unitsSchema,
} from '@ski/contract';
import { z } from 'zod';
import { appDatabase } from '../db/appDatabase';
import { LANGUAGES } from '../i18n/languages';
import { writeBackup, type BackupOptions } from '../services/backup/writeBackup';
import { shareBytes } from '../services/shareFile';
import { useSettings, type Settings } from '../stores/settings';

/** They belong to this install. Showing on the boards is left out too, since only the rider may turn that on. */
type LeftOut = 'profileId' | 'profileOwnerId' | 'createdAt' | 'isOnboarded' | 'publicOnBoards';

/** While signed in, the account's own profile stands. */
const PROFILE_SCHEMAS = {
  displayName: displayNameSchema,
  birthYear: birthYearSchema.nullable(),
  country: countrySchema.nullable(),
  units: unitsSchema,
  equipment: z.enum(EQUIPMENT),
  stance: z.enum(STANCES),
};

/** A new setting has to be named here, or be left out above. */
const PHONE_SCHEMAS: {
  [Name in Exclude<keyof Settings, LeftOut | keyof typeof PROFILE_SCHEMAS>]: z.ZodType<Settings[Name]>;
} = {
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum([...LANGUAGES, 'system']),
  speaksResults: z.boolean(),
};

/** Leaves out what is missing or not understood, as from another release. */
function validOf(settings: Record<string, unknown>, schemas: Record<string, z.ZodType>): Partial<Settings> {
  return Object.fromEntries(
    Object.entries(schemas).flatMap(([name, schema]) => {
      const { success, data } = schema.safeParse(settings[name]);
      return success ? [[name, data]] : [];
    }),
  );
}

export function applySettings(settings: Record<string, unknown>): void {
  const hasAccountProfile = useSettings.getState().profileOwnerId !== null;
  useSettings.setState(validOf(settings, { ...PHONE_SCHEMAS, ...(!hasAccountProfile && PROFILE_SCHEMAS) }));
}

/** Writes the backup, and opens the share sheet with it. */
export function shareBackup(options: Pick<BackupOptions, 'signal' | 'onProgress'>): Promise<void> {
  const settings = validOf({ ...useSettings.getState() }, { ...PHONE_SCHEMAS, ...PROFILE_SCHEMAS });
  return shareBytes(`ski-run-tracker-backup-${dayKeyAt(Date.now())}.zip`, 'application/zip', (write) =>
    writeBackup(appDatabase, { ...options, settings, write }),
  );
}
