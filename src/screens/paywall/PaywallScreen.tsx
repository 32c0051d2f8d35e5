import { LinearGradient } from 'expo-linear-gradient';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { canStartTrial, type Product } from '#domain';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/EmptyState';
import { FeatureList } from '@/components/FeatureList';
import { IconButton } from '@/components/IconButton';
import { Intro } from '@/components/Intro';
import { Column } from '@/components/Layout';
import { goBack, Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { GLOW, radii, space } from '@/constants/theme';
import { useAccount, useEntitlement, useFullAccess } from '@/hooks/useAccount';
import { OfferCard } from './OfferCard';
import { PurchaseFooter } from './PurchaseFooter';
import { useOffers } from './useOffers';
import { usePurchase } from './usePurchase';

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useAccount();
  const entitlement = useEntitlement();
  const withTrial = canStartTrial(entitlement);
  const fullAccess = useFullAccess();
  const { offers, error, reload } = useOffers();
  const { busy, buy, restore } = usePurchase();
  const [product, setProduct] = useState<Product>('annual');
  const chosen = offers?.find((offer) => offer.product === product);

  return (
    <Screen
      title={t(fullAccess ? 'paywall.titleWithAccess' : 'paywall.title')}
      actions={<IconButton glyph={X} label={t('common.close')} onPress={goBack} />}
      footer={chosen && <PurchaseFooter offer={chosen} busy={busy} onBuy={() => buy(product)} />}
    >
      <LinearGradient colors={GLOW} style={styles.hero}>
        <Intro title={t('paywall.headline')} />
        <FeatureList
          features={[
            [Dumbbell, t('paywall.benefits.plans')],
            [CirclePlay, t('paywall.benefits.demos')],
            [Utensils, t('paywall.benefits.meals')],
            [Users, t('paywall.benefits.people')],
          ]}
        />
      </LinearGradient>
      {error !== null && <ErrorState message={error} onRetry={reload} />}
      {!offers && error === null && <Skeleton heights={[68, 68]} />}
      {offers && billing !== 'trialOnly' && (
        <Column role="radiogroup" aria-label={t('paywall.options')}>
          {offers.map((offer) => (
            <OfferCard
              key={offer.product}
              offer={offer}
              withTrial={withTrial}
              held={entitlement.renews && entitlement.product === offer.product}
              chosen={offer.product === product}
              onChoose={() => setProduct(offer.product)}
            />
          ))}
        </Column>
      )}
      <Button kind="quiet" compact label={t('paywall.restore')} onPress={restore} />
      <Text variant="small" tone="faint" centred>
        {!fullAccess && t('paywall.previewHint')} {billing === 'local' && t('paywall.testStore')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.gutter, padding: space.gutter, borderRadius: radii.sheet },
});
