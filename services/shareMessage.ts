import { Share } from 'react-native';

/** Opens the system's share sheet. It resolves if the user dismisses the sheet. */
export async function shareMessage(message: string): Promise<void> {
  await Share.share({ message });
}
