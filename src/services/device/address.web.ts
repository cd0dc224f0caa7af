/** In a browser, navigation reads the address bar itself. */
export const readLaunchLink = async () => null;

export function forgetAddress() {
  history.replaceState(null, '', '/');
}
