import { View } from 'react-native';
import tw from 'twrnc';
import { useAbout } from '@/hooks/useAbout';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { Text } from './Text';
import { Touchable } from './Touchable';

function LegalLink({ label, url }: { label: string; url: string }) {
  const openUrl = useOpenUrl();
  return (
    <Touchable
      role="link"
      onPress={() => openUrl(url)}
      style={tw`justify-center`}
    >
      <Text variant="caption" color="muted" style={tw`underline`}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks() {
  const { privacy_url, terms_url } = useAbout();
  return (
    <View style={tw`flex-row flex-wrap justify-center gap-x-6`}>
      <LegalLink label="Privacy policy" url={privacy_url} />
      {terms_url ? <LegalLink label="Terms of use" url={terms_url} /> : null}
    </View>
  );
}
