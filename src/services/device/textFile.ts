export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export type PickedFile =
  {name: string; text: string} | 'cancelled' | 'tooLarge';
