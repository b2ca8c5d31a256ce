import escape from 'lodash/escape';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { palette } from '@/constants/theme';
import type { TrailerPlayerProps } from '@/services/types';

export function TrailerPlayer({ url }: TrailerPlayerProps) {
  const html = `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<body style="margin:0;background:${palette.ground}">
<video src="${escape(url)}" controls autoplay playsinline style="display:block;width:100vw;height:100vh"></video>`;
  return (
    <WebView
      source={{ html }}
      // react-native-webview requires this value for inline HTML.
      originWhitelist={['*']}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  player: { backgroundColor: palette.ground },
});
