import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigation for code that is outside any screen. */
export const navigationRef = createNavigationContainerRef();
