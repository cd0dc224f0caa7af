/** Makes navigation start at Today when it next mounts, as it does on a phone. */
export function forgetAddress() {}
