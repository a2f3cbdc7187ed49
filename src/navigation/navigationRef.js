import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigation from outside a screen. It emits 'ready' when the navigator has mounted. */
export const navigationRef = createNavigationContainerRef();
