interface AssigneeFieldProps {
  projectId: string | null;
  assigneeId: string | null;
  onChange(assigneeId: string | null): void;
}

export function AssigneeField(_props: AssigneeFieldProps) {
  return null;
}
