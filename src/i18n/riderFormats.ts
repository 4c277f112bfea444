import type { Units } from '@ski/contract';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { createFormats, type Formats } from './formats';

const [{ languageTag }] = getLocales();

/** The formats of the phone's locale, for each choice of units. */
export const FORMATS: Record<Units, Formats> = {
  metric: createFormats('metric', languageTag, t),
  imperial: createFormats('imperial', languageTag, t),
};
