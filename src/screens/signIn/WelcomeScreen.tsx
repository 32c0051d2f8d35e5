import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CodeReply } from '#domain';
import { BrandMark } from '@/components/BrandMark';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { t } from '@/i18n';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function WelcomeScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [delivery, setDelivery] = useState<CodeReply['delivery'] | null>(null);
  useBackButton(delivery && (() => setDelivery(null)));
  return (
    <Screen>
      <Column gap={space.wide} style={styles.page}>
        <Row gap={10}>
          <BrandMark size={44} />
          <Text variant="row" tone="soft">
            {t('common.appName')}
          </Text>
        </Row>
        {delivery ? (
          <CodeStep email={email} delivery={delivery} onChangeEmail={() => setDelivery(null)} />
        ) : (
          <EmailStep
            knownEmail={email}
            onSent={(address, reply) => {
              setEmail(address);
              setDelivery(reply.delivery);
            }}
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: space.small },
});
