import {AppState} from 'react-native';

/** Android stops timers in the background, so there the pause ends at once. */
export function pause(milliseconds: number): Promise<void> {
  if (AppState.currentState === 'background') {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const timer = setTimeout(end, milliseconds);
    const leaving = AppState.addEventListener('change', end);
    function end(): void {
      clearTimeout(timer);
      leaving.remove();
      resolve();
    }
  });
}
