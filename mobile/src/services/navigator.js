import { createNavigationContainerRef } from '@react-navigation/native';

/** For what lies outside every screen, such as a toast. */
export const navigator = createNavigationContainerRef();
