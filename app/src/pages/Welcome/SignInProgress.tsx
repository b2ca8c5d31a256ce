import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Text } from '@/components/Text';

interface Props {
  /** Undefined while the request is running. */
  errorMessage: string | undefined;
  onRetry(): void;
  onCancel(): void;
}

/** A sign-in step that needs no input. */
export function SignInProgress({ errorMessage, onRetry, onCancel }: Props) {
  const hasFailed = errorMessage !== undefined;
  return (
    <>
      <Text variant="lead" color="secondary">
        {hasFailed ? 'We could not finish signing you in.' : 'One moment.'}
      </Text>
      <ErrorText>{errorMessage}</ErrorText>
      <Button
        label={hasFailed ? 'Retry' : 'Signing you in'}
        isLoading={!hasFailed}
        onPress={onRetry}
      />
      {hasFailed && (
        <Button label="Start again" variant="text" onPress={onCancel} />
      )}
    </>
  );
}
