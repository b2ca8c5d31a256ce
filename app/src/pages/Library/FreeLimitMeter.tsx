import { FREE_LIMITS } from '@forereel/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import tw from 'twrnc';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { TextButton } from '@/components/TextButton';
import { palette, radius, space } from '@/constants/theme';
import { useStoreSelector } from '@/hooks/useStore';
import { useServices } from '@/services/context';
import { selectFollowCounts } from '@/store/selectors';

export function FreeLimitMeter() {
  const navigation = useNavigation();
  const { billing } = useServices();
  const { follows, studios } = useStoreSelector(selectFollowCounts);
  return (
    <Card style={tw`pt-1 pb-3`}>
      <DetailRow
        icon="people"
        label={`${follows} of ${FREE_LIMITS.follows} free follows`}
        note={`${studios} of ${FREE_LIMITS.studios} studios`}
      >
        {billing && (
          <TextButton
            label="Go Pro"
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </DetailRow>
      <View style={styles.track}>
        <View
          style={[
            styles.progress,
            { width: `${(100 * follows) / FREE_LIMITS.follows}%` },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: {
    marginHorizontal: space.md,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.fill,
  },
  progress: { height: 4, backgroundColor: palette.accent },
});
