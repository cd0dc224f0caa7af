export function NotificationSection() {
  return null;
}
