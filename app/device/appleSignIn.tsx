import * as AppleAuthentication from 'expo-apple-authentication';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import { radius } from '@/constants/theme';
import type { AppleSignInService } from '@/services/types';

export const appleSignIn: AppleSignInService = {
  isAvailable: () => AppleAuthentication.isAvailableAsync(),
  async signIn() {
    const nonce = randomUUID();
    try {
      const { identityToken, authorizationCode } =
        await AppleAuthentication.signInAsync({
          requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
          nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
        });
      if (!identityToken) {
        throw new Error('The Apple credential has no identityToken');
      }
      return {
        identity_token: identityToken,
        nonce,
        authorization_code: authorizationCode ?? undefined,
      };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') {
        return null;
      }
      throw error;
    }
  },
  Button: ({ style, onPress }) => (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthentication.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radius.card}
      style={style}
      onPress={onPress}
    />
  ),
};
