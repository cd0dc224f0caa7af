interface TimerButtonProps {
  taskId: string;
}

export function TimerButton(_props: TimerButtonProps) {
  return null;
}
