export function forgetAddress() {
  history.replaceState(null, '', '/');
}
