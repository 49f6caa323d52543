export const storedValues = new Map<string, string>();
export const keychainValues = new Map<string, string>();

export const asyncStorageModule = {
  getValues: async (_database, keys) =>
    keys.map(key => ({ key, value: storedValues.get(key) ?? null })),
  setValues: async (_database, entries) =>
    entries.forEach(({ key, value }) => storedValues.set(key, value)),
  removeValues: async (_database, keys) =>
    keys.forEach(key => storedValues.delete(key)),
  getKeys: async () => [...storedValues.keys()],
};

export const keychainModule = {
  async setGenericPasswordForOptions({ service }, _username, password) {
    keychainValues.set(service, password);
    return { service };
  },
  getGenericPasswordForOptions: async ({ service }) =>
    keychainValues.has(service) && {
      service,
      password: keychainValues.get(service),
    },
  resetGenericPasswordForOptions: async ({ service }) =>
    keychainValues.delete(service),
};
