import type { Sensor } from './fix';

/** Only Android needs a source beside expo-location. */
export const watchSystemLocation: Sensor['watch'] = () => () => undefined;
