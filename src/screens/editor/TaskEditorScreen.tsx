export function TaskEditorScreen() {
  return null;
}
