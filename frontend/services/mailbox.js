/**
 * Creates a single-listener channel that holds the latest value until a listener subscribes.
 * An alert or a link can start the app, so it arrives before the navigator exists.
 */
export function createMailbox() {
  let listener = null;
  let pendingValue = null;

  function deliverPendingValue() {
    if (listener && pendingValue) {
      const value = pendingValue;
      pendingValue = null;
      listener(value);
    }
  }

  return {
    post(value) {
      pendingValue = value;
      deliverPendingValue();
    },
    subscribe(nextListener) {
      listener = nextListener;
      deliverPendingValue();
      return () => {
        if (listener === nextListener) listener = null;
      };
    },
    clear() {
      pendingValue = null;
    },
  };
}
