/**
 * Creates an emitter that buffers events while it has no listener. A share or a notification
 * press that starts the app arrives before any screen has subscribed, or before sign-in.
 */
export function createBufferedEmitter() {
  const listeners = new Set();
  const bufferedEvents = [];

  return {
    emit(event) {
      if (listeners.size === 0) {
        bufferedEvents.push(event);
        return;
      }
      listeners.forEach((listener) => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      bufferedEvents.splice(0).forEach((event) => listener(event));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
