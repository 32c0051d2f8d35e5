import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';

interface Props {
  name: string;
  onUp?: () => void;
  onDown?: () => void;
  onRemove: () => void;
}

/** Moves or removes one row of a list in a form. */
export function RowTools({ name, onUp, onDown, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const tools = [
    { glyph: ArrowUp, label: t('staff.editor.moveUp', { name }), onPress: onUp },
    { glyph: ArrowDown, label: t('staff.editor.moveDown', { name }), onPress: onDown },
    { glyph: Trash, label: t('staff.editor.remove', { name }), onPress: onRemove },
  ];
  return (
    <Row gap={0}>
      {tools.map((tool) => tool.onPress && <IconButton key={tool.label} tone="soft" {...tool} />)}
    </Row>
  );
}
