import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SvgSurface } from './SvgSurface';
import { TileSurface } from './TileSurface';
import type { SurfaceProps } from './types';

export function Surface(props: SurfaceProps): ReactElement {
  // Android crashes on showing a map without a Google key.
  const hasTiles = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return hasTiles ? <TileSurface {...props} /> : <SvgSurface {...props} />;
}
