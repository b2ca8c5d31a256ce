import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { layout, palette, radius, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { PosterTitle } from './PosterTitle';
import { Text } from './Text';

interface Props {
  title: string;
  url: string | null;
  thumbnailUrl?: string | null;
  tag?: string | null;
  rating?: number | null;
  style?: StyleProp<ViewStyle>;
}

export function Poster({
  title,
  url,
  thumbnailUrl,
  tag,
  rating = null,
  style,
}: Props) {
  return (
    <Picture
      url={url}
      thumbnailUrl={thumbnailUrl}
      name={title}
      style={[styles.poster, style]}
      fallback={<PosterTitle title={title} />}
    >
      {tag && (
        <View style={[styles.badge, styles.tag]}>
          <Text
            variant="tag"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.tagText}
          >
            {tag}
          </Text>
        </View>
      )}
      {!tag && rating !== null && (
        <View style={[styles.badge, styles.rating]}>
          <Icon name="star" size={11} color="gold" />
          <Text variant="tag" color="gold" allowFontScaling={false}>
            {rating.toFixed(1)}
          </Text>
        </View>
      )}
    </Picture>
  );
}

const styles = StyleSheet.create({
  poster: {
    aspectRatio: layout.posterAspectRatio,
    borderRadius: radius.poster,
  },
  badge: {
    position: 'absolute',
    top: space.sm,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  tag: {
    left: 0,
    borderTopRightRadius: radius.tag,
    borderBottomRightRadius: radius.tag,
    backgroundColor: palette.accent,
  },
  tagText: { fontSize: 11 },
  rating: {
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    borderRadius: radius.tag,
    backgroundColor: palette.scrim,
  },
});
