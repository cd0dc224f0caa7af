interface TimerOptionProps {
  taskId: string;
  onDone(): void;
}

export function TimerOption(_props: TimerOptionProps) {
  return null;
}
