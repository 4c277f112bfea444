import { StyleSheet, useColorScheme } from 'react-native';
import { useSettings } from '../stores/settings';
import { DARK, LIGHT, type Palette } from './palette';

export function useIsDark(): boolean {
  const system = useColorScheme();
  const appearance = useSettings((settings) => settings.appearance);
  return (appearance === 'system' ? system : appearance) === 'dark';
}

export function usePalette(): Palette {
  return useIsDark() ? DARK : LIGHT;
}

/** Makes a hook that returns a component's styles for the current palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles(): T {
    return useIsDark() ? dark : light;
  };
}
