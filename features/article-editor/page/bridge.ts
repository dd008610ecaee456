import { BRIDGE_MESSAGE_TYPE, type PageCommand, type PageEvent } from '../protocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (message: string) => void };
  }
  interface DocumentEventMap {
    message: MessageEvent<string>;
  }
}

export function postEvent(event: PageEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify({ type: BRIDGE_MESSAGE_TYPE, data: event }));
}

export function listenForCommands(runCommand: (command: PageCommand) => void): void {
  function handleMessage(event: MessageEvent<string>): void {
    const message: { type: string; data: PageCommand } = JSON.parse(event.data);
    if (message.type === BRIDGE_MESSAGE_TYPE) runCommand(message.data);
  }

  // The WebView dispatches messages to `window` on iOS and to `document` on Android.
  window.addEventListener('message', handleMessage);
  document.addEventListener('message', handleMessage);
}
