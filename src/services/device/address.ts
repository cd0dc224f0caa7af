import {Linking, Platform} from 'react-native';

/** Null once forgotten, and undefined where the system is to be asked. */
let launchLink: string | null | undefined;

/** A window has opened. iOS hands over its link here, as it opens the window. */
export function noteLaunch(link: string | undefined) {
  launchLink = Platform.OS === 'ios' ? (link ?? null) : undefined;
}

/** The link that opened the window, if any. */
export async function readLaunchLink() {
  return launchLink === undefined ? Linking.getInitialURL() : launchLink;
}

/** Makes navigation start at Today when it next mounts. */
export function forgetAddress() {
  launchLink = null;
}
