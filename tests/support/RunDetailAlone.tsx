import { ScreenAlone } from './ScreenAlone';
import { RunDetailScreen } from '../../src/screens/run/RunDetailScreen';

jest.mock('../../src/components/map/Surface', () => jest.requireActual('../../src/components/map/Surface.web'));

/** Charts and maps draw nothing until they are sent this. */
export const PHONE_LAYOUT = { nativeEvent: { layout: { width: 318, height: 300 } } };

export function RunDetailAlone({ runId }: { runId: string }) {
  return <ScreenAlone screen={RunDetailScreen} params={{ runId }} />;
}
