import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { palette, radius, space } from '@/constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isBusy,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Portal>
      <Dialog
        visible
        dismissable={!isBusy}
        onDismiss={onCancel}
        style={styles.dialog}
      >
        <ScrollView>
          <View role="alertdialog" aria-label={title} style={styles.content}>
            <Icon name={icon} size={30} color="accentText" />
            <Text role="heading" variant="section">
              {title}
            </Text>
            <Text color="secondary" style={styles.message}>
              {message}
            </Text>
            <Button
              label={confirmLabel}
              isLoading={isBusy}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel}
              variant="text"
              isDisabled={isBusy}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '86%',
    marginHorizontal: 0,
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  content: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingBottom: space.md,
  },
  message: { marginBottom: space.md },
});
