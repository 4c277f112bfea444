import { Dimensions } from 'react-native';
import { ScreenAlone } from './ScreenAlone';
import { RunDetailScreen } from '../../src/screens/run/RunDetailScreen';

jest.mock('../../src/components/map/Surface', () => jest.requireActual('../../src/components/map/Surface.web'));

/** Charts and maps draw nothing until they are sent this. */
export const PHONE_LAYOUT = { nativeEvent: { layout: { width: 318, height: 300 } } };

export function setTextScale(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
}

// Jest's own phone has text of double size.
beforeEach(() => setTextScale(1));

export function RunDetailAlone({ runId }: { runId: string }) {
  return <ScreenAlone screen={RunDetailScreen} params={{ runId }} />;
}
