export const SHARING_COPIES = true;

export async function shareMessage(message: string): Promise<void> {
  await navigator.clipboard.writeText(message);
}
