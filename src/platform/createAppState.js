import { AppState } from 'react-native';
import { createObservable } from '../utils/observable';

/** An observable of `{ isInBackground }`. The brief `inactive` state of iOS counts as foreground. */
export function createAppState() {
  const appState = createObservable({ isInBackground: AppState.currentState === 'background' });
  AppState.addEventListener('change', (state) =>
    appState.setState({ isInBackground: state === 'background' }),
  );
  return appState;
}
