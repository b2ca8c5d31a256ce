import { View } from 'react-native';
import tw from 'twrnc';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function StepHeading({ title, text }: { title: string; text: string }) {
  useAnnouncement(title);
  return (
    <View style={tw`gap-2 px-4 pt-2 pb-4`}>
      <Text role="heading" variant="pageTitle">
        {title}
      </Text>
      <Text color="secondary">{text}</Text>
    </View>
  );
}
