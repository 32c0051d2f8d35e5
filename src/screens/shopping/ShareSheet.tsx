import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { attempt } from '@/hooks/useAction';
import { canShareText, copyText, shareText } from '@/services/shareText';

const PREVIEW_LINES = 8;

interface Props {
  text: string;
  onClose: () => void;
}

export function ShareSheet({ text, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [wasRefused, setWasRefused] = useState(false);
  const canShare = canShareText();

  async function copy(): Promise<void> {
    if (!(await copyText(text))) return setWasRefused(true);
    onClose();
    showToast(t('shopping.share.copied'));
  }

  return (
    <Sheet title={t('shopping.share.open')} onClose={onClose}>
      {wasRefused && <Banner message={t('shopping.share.copyRefused')} />}
      <Card inset>
        <Text
          selectable
          variant="small"
          tone="soft"
          numberOfLines={wasRefused ? undefined : PREVIEW_LINES}
        >
          {text}
        </Text>
      </Card>
      <Button
        kind={canShare ? 'secondary' : 'primary'}
        glyph={Copy}
        label={t('shopping.share.copy')}
        onPress={() => void copy()}
      />
      {canShare && (
        <Button
          glyph={Share}
          label={t('shopping.share.send')}
          onPress={() => void attempt(() => shareText(text)).then(onClose)}
        />
      )}
    </Sheet>
  );
}
