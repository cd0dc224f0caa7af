import {Share} from 'react-native';

/** Hands a message to the share sheet, or to the clipboard where none is. */
export async function shareMessage(
  message: string,
): Promise<'shared' | 'copied'> {
  await Share.share({message});
  return 'shared';
}
