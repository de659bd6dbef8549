const listeners = new Set<(state) => void>();
let state = { isConnected: true };

export function announceNetwork(isConnected) {
  state = { isConnected };
  listeners.forEach((listener) => listener(state));
}

export const netInfoModule = {
  configure: jest.fn(),
  fetch: async () => state,
  addEventListener: (listener) => {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
