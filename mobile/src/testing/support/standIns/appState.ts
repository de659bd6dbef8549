import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => {
  if (event === 'change') listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
});

export function moveApp(state: AppStateStatus) {
  AppState.currentState = state;
  return act(async () => listeners.forEach((listener) => listener(state)));
}
