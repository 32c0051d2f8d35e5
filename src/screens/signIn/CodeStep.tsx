import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type CodeReply, SIGN_IN_CODE_MINUTES, signInCodeSchema } from '#domain';
import { Button } from '@/components/Button';
import { Intro } from '@/components/Intro';
import { Column, Row } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/toast';
import { space } from '@/constants/theme';
import { requestSignInCode, verifySignInCode } from '@/services/api/account';
import { completeSignIn } from '@/stores/accountLifecycle';
import { useSubmit } from './useSubmit';

interface Props extends CodeReply {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, delivery, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { busy, error, submit } = useSubmit();

  function verify(): void {
    submit(async () =>
      completeSignIn(await verifySignInCode(email, signInCodeSchema.parse(typed))),
    );
  }

  function resend(): void {
    submit(async () => {
      await requestSignInCode(email);
      setTyped('');
      showToast(t('signIn.resent'));
    });
  }

  return (
    <>
      <Intro
        title={t('signIn.codeTitle')}
        sentence={t(`signIn.sent.${delivery}`, { email, minutes: SIGN_IN_CODE_MINUTES })}
      />
      <Column gap={space.gap}>
        <TextField
          autoFocus
          label={t('signIn.code')}
          error={error}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={verify}
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="go"
        />
        <Button label={t('signIn.verify')} busy={busy} onPress={verify} />
        <Row wrap spread gap={0}>
          <Button kind="quiet" compact label={t('signIn.resend')} onPress={resend} />
          <Button kind="quiet" compact label={t('signIn.changeEmail')} onPress={onChangeEmail} />
        </Row>
      </Column>
    </>
  );
}
