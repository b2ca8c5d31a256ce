import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import {
  fitTitleFontSize,
  formatInitials,
  MAX_TITLE_LINES,
} from '@/text/placeholders';
import { Text } from './Text';

const MIN_WIDTH_FOR_TITLE = 100;

/** Fills a poster that has no picture with its title, or with initials where that does not fit. */
export function PosterTitle({ title }: { title: string }) {
  const [width, setWidth] = useState(0);
  const titleFontSize =
    width >= MIN_WIDTH_FOR_TITLE
      ? fitTitleFontSize(title, width - 2 * space.sm)
      : undefined;
  const fontSize = titleFontSize ?? width / 3;
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <Text
          variant="section"
          numberOfLines={MAX_TITLE_LINES}
          allowFontScaling={false}
          style={[
            styles.text,
            titleFontSize !== undefined && styles.title,
            { fontSize, lineHeight: fontSize * 1.2 },
          ]}
        >
          {titleFontSize ? title : formatInitials(title)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  text: { textAlign: 'center' },
  title: { paddingHorizontal: space.sm },
});
