import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appbar } from 'react-native-paper';
import tw from 'twrnc';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title?: string;
  isModal?: boolean;
  children?: ReactNode;
}

export function PageHeader({ title, isModal, children }: Props) {
  const navigation = useNavigation();
  return (
    <Appbar.Header mode="small" style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        size={26}
        onPress={() => navigation.goBack()}
      />
      <View style={tw`flex-1`}>
        {title ? (
          <Text role="heading" variant="section" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: 'transparent' },
});
