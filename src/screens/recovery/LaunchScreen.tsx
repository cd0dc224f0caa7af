export type LaunchState =
  {step: 'opening' | 'otherTab'} | {step: 'failed'; error: unknown};

interface LaunchScreenProps {
  state: LaunchState;
  onRetry(): void;
}

export function LaunchScreen(_props: LaunchScreenProps) {
  return null;
}
