import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';

interface Props<Item> {
  items: readonly Item[];
  pageSize: number;
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A long list inside a sheet, which scrolls itself and so can't hold a recycling one. */
export function ShowMore<Item>({ items, pageSize, renderItem }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(pageSize);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          kind="secondary"
          compact
          label={t('eat.showMore')}
          onPress={() => setShown(shown + pageSize)}
        />
      )}
    </>
  );
}
