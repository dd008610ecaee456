import type { ShareSheet } from '@/lib/device/shareSheet';

/** Shows a shared link in a prompt, from which it can be copied, and downloads a shared file. */
export const browserShareSheet: ShareSheet = {
  shareLink({ message, url }) {
    window.prompt(message, url);
    return Promise.resolve();
  },
  shareFile({ uri }) {
    const downloadLink = document.createElement('a');
    downloadLink.href = uri;
    downloadLink.download = 'platea';
    downloadLink.click();
    return Promise.resolve();
  },
};
