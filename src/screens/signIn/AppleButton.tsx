import * as Apple from 'expo-apple-authentication';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { verifyAppleSignIn } from '@/services/api/account';
import { askAppleForIdentity, offersAppleSignIn } from '@/services/appleIdentity';
import { completeSignIn } from '@/stores/accountLifecycle';

async function signInWithApple(): Promise<void> {
  const proof = await askAppleForIdentity();
  if (proof) await completeSignIn(await verifyAppleSignIn(proof));
}

export function AppleButton(): ReactElement | null {
  const [isOffered, setIsOffered] = useState(false);
  const { run } = useAction();
  useEffect(() => {
    offersAppleSignIn().then(setIsOffered, () => setIsOffered(false));
  }, []);

  if (!isOffered) return null;
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={Apple.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.control}
      style={styles.button}
      onPress={() => void run(signInWithApple)}
    />
  );
}

const styles = StyleSheet.create({ button: { height: 50 } });
