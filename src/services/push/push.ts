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
  const fired = new Set<string>();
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
      if (!fired.has(notice.id)) {
        fired.add(notice.id);
        await Promise.all([...handlers].map(handler => handler(notice)));
      }
    },
  };
}
