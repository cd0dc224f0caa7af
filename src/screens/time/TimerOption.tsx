import {useTimerToggle} from '../../queries/time';
import {OptionRow} from '../../components/forms/OptionRow';

interface TimerOptionProps {
  taskId: string;
  onDone(): void;
}

export function TimerOption({taskId, onDone}: TimerOptionProps) {
  const {icon, label, toggle} = useTimerToggle(taskId);
  return (
    <OptionRow
      icon={icon}
      label={label}
      onPress={() => {
        toggle();
        onDone();
      }}
    />
  );
}
