import Share from 'react-native-share';

export async function shareText(message: string): Promise<void> {
  await Share.open({ message, failOnCancel: false });
}
