import Dumbbell from 'lucide-react-native/icons/dumbbell';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Utensils from 'lucide-react-native/icons/utensils';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type CodeReply, emailSchema } from '#domain';
import { Button } from '@/components/Button';
import { FeatureList } from '@/components/FeatureList';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { space } from '@/constants/theme';
import { requestSignInCode } from '@/services/api/account';
import { AppleButton } from './AppleButton';
import { useSubmit } from './useSubmit';

interface Props {
  knownEmail: string;
  onSent: (email: string, reply: CodeReply) => void;
}

export function EmailStep({ knownEmail, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(knownEmail);
  const { busy, error, submit } = useSubmit();

  function sendCode(): void {
    submit(async () => {
      const email = emailSchema.parse(typed);
      onSent(email, await requestSignInCode(email));
    });
  }

  return (
    <>
      <Text variant="hero" role="heading">
        {t('signIn.headline')}
      </Text>
      <FeatureList
        features={[
          [Dumbbell, t('signIn.pitch.train')],
          [Utensils, t('signIn.pitch.eat')],
          [ShoppingBasket, t('signIn.pitch.shop')],
        ]}
      />
      <Column gap={space.gap}>
        <TextField
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          hint={t('signIn.emailHint')}
          error={error}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={sendCode}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        <Button label={t('signIn.sendCode')} busy={busy} onPress={sendCode} />
        <AppleButton />
      </Column>
    </>
  );
}
