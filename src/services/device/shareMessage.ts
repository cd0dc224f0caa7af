import {Share} from 'react-native';

/** Whether `shareMessage` copies to the clipboard instead of opening a sheet. */
export const SHARING_COPIES: boolean = false;

export async function shareMessage(message: string): Promise<void> {
  await Share.share({message});
}
