import { AppState } from 'react-native';

function subscribeToState(expectedStates, listener) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (expectedStates.includes(state)) listener();
  });
  return () => subscription.remove();
}

export function createAppState() {
  return {
    subscribeToForeground: (listener) => subscribeToState(['active'], listener),
    // An app in the iOS app switcher is only inactive, and can be closed from there.
    subscribeToBackground: (listener) => subscribeToState(['inactive', 'background'], listener),
  };
}
