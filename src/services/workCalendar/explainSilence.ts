/** A phone may fetch any address, so a failure means what it says. */
export function explainSilence(error: unknown): never {
  throw error;
}
