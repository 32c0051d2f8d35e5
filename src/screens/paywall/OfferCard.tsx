import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckMark } from '@/components/CheckMark';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { palette, radii, space, tintOf } from '@/constants/theme';
import type { Offer } from '@/services/billing/billing';
import { showPrice } from './wording';

interface Props {
  offer: Offer;
  withTrial: boolean;
  chosen: boolean;
  onChoose: () => void;
}

export function OfferCard({ offer, withTrial, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const price = showPrice(offer) ?? undefined;
  const perMonth = offer.product === 'annual' && offer.price?.perMonth;
  return (
    <ListRow
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      title={t(`paywall.product.${offer.product}`)}
      detail={perMonth ? t('paywall.priceByMonth', { price, perMonth }) : price}
      leading={<CheckMark round checked={chosen} />}
      trailing={
        withTrial && <Tag status label={t('paywall.trialTag', { count: offer.trialDays })} />
      }
      style={[styles.card, chosen && styles.chosen]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.gap,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.action, backgroundColor: tintOf('action') },
});
