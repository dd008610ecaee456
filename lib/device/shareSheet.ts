import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export interface ShareSheet {
  shareLink(link: { message: string; url: string }): Promise<void>;
  /** `uri` must point to a local file. */
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
}

export const nativeShareSheet: ShareSheet = {
  async shareLink({ message, url }) {
    // Android ignores the `url` option, so the URL is part of `message`.
    await Share.share({ message: `${message}\n${url}` });
  },
  shareFile: ({ uri, mimeType }) => Sharing.shareAsync(uri, { mimeType }),
};
