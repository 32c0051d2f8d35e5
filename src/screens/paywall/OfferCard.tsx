import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckMark } from '@/components/CheckMark';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { useIsCramped } from '@/components/useIsCramped';
import { palette, radii, space, tintOf } from '@/constants/theme';
import type { Offer } from '@/services/billing/billing';
import { showPrice } from './wording';

interface Props {
  offer: Offer;
  withTrial: boolean;
  /** The member's own subscription. */
  held: boolean;
  chosen: boolean;
  onChoose: () => void;
}

export function OfferCard({ offer, withTrial, held, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const price = showPrice(offer) ?? undefined;
  const perMonth = offer.product === 'annual' && offer.price?.perMonth;
  const isCramped = useIsCramped();
  const label = withTrial
    ? t('paywall.trialTag', { count: offer.trialDays })
    : t('paywall.heldTag');
  const tag = (withTrial || held) && <Tag status label={label} />;
  return (
    <ListRow
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      title={t(`paywall.product.${offer.product}`)}
      detail={perMonth ? t('paywall.priceByMonth', { price, perMonth }) : price}
      leading={<CheckMark round checked={chosen} />}
      trailing={!isCramped && tag}
      style={[styles.card, chosen && styles.chosen]}
    >
      {isCramped && tag && <Row>{tag}</Row>}
    </ListRow>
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
