import { Asset } from 'expo-asset';
import type { ReactElement, SyntheticEvent } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';

import type { EditorHost } from '@/lib/device/editorHost';

// The members that Pell's own `renderWebView` uses, which its type declarations omit.
declare module 'react-native-pell-rich-editor' {
  interface RichEditor {
    state: { html: { html: string } };
    init(): void;
    onMessage(event: { nativeEvent: { data: string } }): void;
    setRef(webView: { postMessage: (data: string) => void }): void;
    renderWebView(): ReactElement;
  }
}

const FRAME_STYLE = { flex: 1, minHeight: 0, width: '100%', border: 0 };

/** Hosts Pell's page in an iframe, with the message channel that react-native-webview provides. */
class BrowserRichEditor extends RichEditor {
  connectFrame({ currentTarget: { contentWindow } }: SyntheticEvent<HTMLIFrameElement>) {
    if (!contentWindow) return;

    const postMessage = (data: string) =>
      setTimeout(() => this.onMessage({ nativeEvent: { data } }));
    Object.assign(contentWindow, { ReactNativeWebView: { postMessage } });
    this.setRef({
      postMessage: (data) => contentWindow.dispatchEvent(new MessageEvent('message', { data })),
    });
    this.init();
  }

  renderWebView() {
    return (
      <iframe
        title={this.props.accessibilityLabel}
        data-testid={this.props.testID}
        srcDoc={this.state.html.html}
        style={FRAME_STYLE}
        onLoad={(event) => this.connectFrame(event)}
      />
    );
  }
}

export const browserEditorHost: EditorHost = {
  RichEditor: BrowserRichEditor,
  loadFontUrl: async (assetModule) => Asset.fromModule(assetModule).uri,
};
