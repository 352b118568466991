import { createStore } from '../store';

const ROW_PREFIX = 'state/';

/** Holds named values that the server does not have. Reads are synchronous; writes go through to encrypted storage. */
export function createLocalState({ encryptedStorage, isPersistent, onError }) {
  const store = createStore({});

  return {
    subscribe: store.subscribe,
    getValue: (name) => store.getState()[name],

    /** Sets a value, or removes it when `value` is undefined. Resolves once the change is on disk. */
    async setValue(name, value) {
      store.setState({ ...store.getState(), [name]: value });
      if (!isPersistent()) return;
      const rowName = ROW_PREFIX + name;
      const write =
        value === undefined
          ? encryptedStorage.removeRows((storedName) => storedName === rowName)
          : encryptedStorage.writeRows([[rowName, value]]);
      await write.catch(onError);
    },

    async restoreValues() {
      const rows = await encryptedStorage.readRows((rowName) => rowName.startsWith(ROW_PREFIX));
      store.setState(Object.fromEntries(rows.map(([rowName, value]) => [rowName.slice(ROW_PREFIX.length), value])));
    },

    clearMemory: () => store.setState({}),
  };
}
