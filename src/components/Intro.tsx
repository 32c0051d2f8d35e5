import type { ReactElement } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

/** A page's large title, with one grey sentence under it. */
export function Intro({ title, sentence }: { title: string; sentence?: string }): ReactElement {
  return (
    <Column>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {!!sentence && <Text tone="soft">{sentence}</Text>}
    </Column>
  );
}
