import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { AppleSignIn } from '#domain';
import { fetchSignInMethods } from './api/account';
import { newId } from './ids';

/** True on an Apple device whose server is set up for it. */
export async function offersAppleSignIn(): Promise<boolean> {
  return (await Apple.isAvailableAsync()) && (await fetchSignInMethods()).apple;
}

/** What the server needs to verify the member; null if they closed Apple's sheet. */
export async function askAppleForIdentity(): Promise<AppleSignIn | null> {
  const nonce = newId();
  try {
    const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      requestedScopes: [
        Apple.AppleAuthenticationScope.FULL_NAME,
        Apple.AppleAuthenticationScope.EMAIL,
      ],
    });
    if (!identityToken) throw new Error('Apple sent no identity token.');
    return { identityToken, nonce, authorizationCode, givenName: fullName?.givenName };
  } catch (failure) {
    if ((failure as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw failure;
  }
}
