import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useHasErrorsWithin } from './fields';
import type { Summary } from './summaries';
import { SummaryRow } from './SummaryRow';

interface Props {
  summary: Summary;
  overline?: string;
  open: boolean;
  onOpenChange: (open: boolean) => void;
  /** The fields inside. The card stays open while one of them is refused. */
  paths: readonly string[];
  children: ReactNode;
}

export function FoldingCard({ open, onOpenChange, paths, children, ...row }: Props): ReactElement {
  const hasErrors = useHasErrorsWithin(paths);
  // It must not fold under the coach's fingers at the keystroke that puts the error right.
  const [hadErrors, setHadErrors] = useState(false);
  if (hasErrors && !hadErrors) setHadErrors(true);
  const expanded = open || hadErrors;

  function toggle(): void {
    setHadErrors(false);
    onOpenChange(!expanded);
  }

  return (
    <Card edge={hasErrors ? 'danger' : undefined}>
      <SummaryRow
        {...row}
        aria-expanded={expanded}
        trailing={<Icon glyph={expanded ? ChevronUp : ChevronDown} tone="faint" size={18} />}
        onPress={toggle}
      />
      {expanded && children}
    </Card>
  );
}
