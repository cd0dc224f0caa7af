import type {Assignment} from '../../model/api/notices';

type AssignmentHandler = (notice: Assignment) => unknown;

export interface Push {
  /** Asks for this device to be told of assignments from now on. */
  registerDevice(): Promise<void>;
  /** Gives a function that removes the handler. */
  onAssignment(handler: AssignmentHandler): () => void;
}

/** A Push without a server: `fire` calls the handlers, once for a notice. */
export function createLocalPush() {
  const handlers = new Set<AssignmentHandler>();
  const fired = new Map<string, Promise<unknown>>();
  const push: Push = {
    registerDevice: async () => undefined,
    onAssignment: handler => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
  return {
    ...push,
    async fire(notice: Assignment) {
      const handled =
        fired.get(notice.id) ??
        Promise.all([...handlers].map(handler => handler(notice)));
      fired.set(notice.id, handled);
      // A notice that could not be shown is tried again when it next comes.
      await handled.catch(error => {
        fired.delete(notice.id);
        throw error;
      });
    },
  };
}
