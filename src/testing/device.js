// The state behind the mocked netinfo, localize and clipboard modules.

const connectionListeners = new Set();

export const device = {
  reset() {
    Object.assign(device, {
      isConnected: true,
      language: 'en',
      timeZone: 'America/Sao_Paulo',
      clipboardText: '',
    });
  },

  setConnected(isConnected) {
    device.isConnected = isConnected;
    connectionListeners.forEach(listener => listener({isConnected}));
  },
};

export const netInfo = {
  configure() {},
  refresh: async () => ({isConnected: device.isConnected}),
  addEventListener(listener) {
    connectionListeners.add(listener);
    listener({isConnected: device.isConnected});
    return () => connectionListeners.delete(listener);
  },
};

export const localize = {
  findBestLanguageTag: () => ({languageTag: device.language}),
  getTimeZone: () => device.timeZone,
};

export const clipboard = {
  getString: async () => device.clipboardText,
  setString(text) {
    device.clipboardText = text;
  },
};
