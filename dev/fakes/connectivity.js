export function createFakeConnectivity() {
  const listeners = new Set();
  let isOnline = true;

  return {
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(isOnline));
    },

    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
