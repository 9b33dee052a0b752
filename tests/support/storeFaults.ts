export function failCalls(store, shouldFail = () => true) {
  store.interceptCalls((call) => {
    if (shouldFail(call)) throw new Error(`Injected failure of ${call.method}(${call.key})`);
  });
}

export function failStorageWrites({ dependencies }) {
  failCalls(dependencies.keyValueStore, ({ method }) => method !== 'getItem');
}
