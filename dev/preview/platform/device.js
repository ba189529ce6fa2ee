const STORAGE_KEY_PREFIX = 'secureStorage.';

export const secureStorage = {
  getItem: async (key) => localStorage.getItem(STORAGE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(STORAGE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(STORAGE_KEY_PREFIX + key),
};

export const connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

export const clipboard = {
  getText: () => navigator.clipboard.readText(),
  setText: (text) => navigator.clipboard.writeText(text),
};

export const location = {
  getCurrentPosition() {
    return new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ latitude: coords.latitude, longitude: coords.longitude }),
        (error) =>
          error.code === error.PERMISSION_DENIED ? resolve(null) : reject(new Error(error.message)),
        { timeout: 15_000 },
      );
    });
  },
};
