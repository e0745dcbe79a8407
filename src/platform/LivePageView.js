import { WebView } from 'react-native-webview';

/** Shows the live page in the app. It cannot navigate away from the page's own server. */
export function LivePageView({ url, style }) {
  const { origin } = new URL(url);
  return (
    <WebView
      source={{ uri: url }}
      // A URL outside this list would open in the browser without consulting the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => request.url.startsWith(`${origin}/`)}
      incognito
      nestedScrollEnabled
      style={style}
    />
  );
}
