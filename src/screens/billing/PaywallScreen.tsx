import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../assets/art/Logo';
import { LegalLink } from '../../components/auth/LegalLink';
import { BillingNotice } from '../../components/billing/BillingNotice';
import { PlanPicker } from '../../components/billing/PlanPicker';
import { planLabels } from '../../components/billing/plans';
import { PlansSkeleton } from '../../components/billing/PlansSkeleton';
import { PremiumBenefits } from '../../components/billing/PremiumBenefits';
import { Button, Column, Notice, OfflineNotice, Screen, Text, Touchable } from '../../components/ui';
import { usePaywallExit } from '../../hooks/billing/usePaywallExit';
import { useProducts, usePurchase, useRestorePurchases } from '../../hooks/billing/usePurchases';
import { useProfile } from '../../hooks/profile/useProfile';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';

function PaywallHero({ title, message }: { title: string; message: string }) {
  const isCompact = useIsCompactHeight();
  return (
    <Column align="center" style={!isCompact && styles.hero}>
      <Logo size={isCompact ? 36 : 64} />
      <Text
        variant={isCompact ? 'display' : 'displayLarge'}
        role="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <Text align="center">{message}</Text>
    </Column>
  );
}

function PremiumOffer() {
  const products = useProducts();
  const purchase = usePurchase();
  const restore = useRestorePurchases();
  const [selectedId, setSelectedId] = useState<string>();
  const product = products.data?.find(({ id }) => id === selectedId) ?? products.data?.[0];
  const isBusy = purchase.isPending || restore.isPending;
  const latestRequest = restore.submittedAt > purchase.submittedAt ? restore : purchase;

  return (
    <Screen
      kind="cover"
      tint="accent"
      headerRight={
        <Touchable hitSlop={spacing.lg} disabled={isBusy} onPress={() => restore.mutate()}>
          <Text variant="caption">{restore.isPending ? 'Restoring…' : 'Restore purchases'}</Text>
        </Touchable>
      }
      footer={
        <>
          <BillingNotice outcome={latestRequest.data} />
          <OfflineNotice action="subscribe" />
          <Button
            label={
              product
                ? `Subscribe for ${product.displayPrice} a ${planLabels[product.period].unit}`
                : 'Subscribe'
            }
            requiresNetwork
            disabled={!product || restore.isPending}
            busy={purchase.isPending}
            onPress={() => product && purchase.mutate(product.id)}
          />
          <Text variant="caption" color="muted" align="center">
            Renews until you cancel. <LegalLink documentId="terms" /> · <LegalLink documentId="privacy" />
          </Text>
        </>
      }
    >
      <PaywallHero title="Hear it first" message="Go inside the program with Premium." />
      <PremiumBenefits />
      <View style={styles.plans}>
        {products.isLoading && <PlansSkeleton />}
        {products.isLoadingError && (
          <Notice color="danger" action={{ label: 'Retry', onPress: products.refetch }}>
            We couldn't load prices from the App Store.
          </Notice>
        )}
        {products.data && (
          <PlanPicker
            products={products.data}
            selectedId={product?.id}
            disabled={isBusy}
            onSelect={setSelectedId}
          />
        )}
      </View>
      {!latestRequest.data && (
        <Text variant="caption" color="muted" align="center">
          Billed to your Apple Account. Cancel in the App Store at least 24 hours before it renews.
        </Text>
      )}
    </Screen>
  );
}

export function PaywallScreen({ route }: ScreenProps<'Paywall'>) {
  const exitPaywall = usePaywallExit(route.params?.nextPath);
  if (!useProfile().isPremium) return <PremiumOffer />;
  return (
    <Screen kind="cover" tint="coin" footer={<Button label="Continue" onPress={exitPaywall} />}>
      <PaywallHero title="You're in" message="Welcome to Premium. All of this is yours." />
      <PremiumBenefits />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: spacing.sm },
  title: { marginTop: spacing.xs },
  plans: { marginTop: spacing.sm },
});
