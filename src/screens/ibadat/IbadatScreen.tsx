export function IbadatScreen() {
  return null;
}
