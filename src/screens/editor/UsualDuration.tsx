interface UsualDurationProps {
  title: string;
  durationMin: number;
  onUse(minutes: number): void;
}

export function UsualDuration(_props: UsualDurationProps) {
  return null;
}
