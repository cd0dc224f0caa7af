import {useTimerToggle} from '../../queries/time';
import {IconButton} from '../../components/basics/IconButton';

interface TimerButtonProps {
  taskId: string;
}

export function TimerButton({taskId}: TimerButtonProps) {
  const {icon, label, toggle} = useTimerToggle(taskId);
  return (
    <IconButton
      icon={icon}
      label={label}
      size={28}
      tone="primary"
      onPress={toggle}
    />
  );
}
