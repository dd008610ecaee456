import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { RichEditor } from 'react-native-pell-rich-editor';

export interface EditorHost {
  RichEditor: typeof RichEditor;
  /** Returns a URL from which the editor's page can load a bundled font. */
  loadFontUrl: (assetModule: number) => Promise<string>;
}

export const nativeEditorHost: EditorHost = {
  RichEditor,

  // The WebView's page has no origin, so it cannot read the app's files.
  async loadFontUrl(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return `data:font/ttf;base64,${await new File(asset.localUri ?? asset.uri).base64()}`;
  },
};
