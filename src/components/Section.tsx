import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import type { LabelledAction } from './Banner';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useIsCramped } from './useIsCramped';

interface Props {
  title: string;
  action?: LabelledAction;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  const isCramped = useIsCramped();
  return (
    <Column gap={10} style={styles.section}>
      <Row wrap={isCramped}>
        <Text variant="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action && <Button kind="quiet" compact style={styles.action} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.small },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -10, marginRight: -space.gap },
});
