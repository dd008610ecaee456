import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const postWebViewMessage = jest.fn<void, [string]>();

/** Runs no page. Send it events with `fireEvent`, and read `postWebViewMessage` for its output. */
export function FakeWebView({ ref, ...viewProps }: ViewProps & { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ postMessage: postWebViewMessage }));
  return <View {...viewProps} />;
}
