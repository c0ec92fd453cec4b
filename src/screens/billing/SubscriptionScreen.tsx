import type { Profile, SubscriptionState, SubscriptionStatus } from '../../api/schema';
import { BillingNotice } from '../../components/billing/BillingNotice';
import { openStoreSubscriptions, planLabels } from '../../components/billing/plans';
import { PremiumBanner } from '../../components/billing/PremiumBanner';
import { PremiumBenefits } from '../../components/billing/PremiumBenefits';
import { Button, Card, Notice, OfflineNotice, Screen, SectionHeader } from '../../components/ui';
import { useRestorePurchases, useSubscriptionStatus } from '../../hooks/billing/usePurchases';
import { useProfile } from '../../hooks/profile/useProfile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/time';

const endDateLabels: Record<SubscriptionState, string> = {
  renewing: 'Renews',
  expiring: 'Ends',
  gracePeriod: 'Active until',
  inactive: 'Active until',
};

/** The profile alone says whether premium is active, so the screen does not wait for `status`. */
function describePlan(
  { isPremium, premiumUntil }: Profile,
  status: SubscriptionStatus = { state: 'inactive' },
) {
  const endDate = premiumUntil && formatDate(premiumUntil, 'fullDate');
  if (!isPremium) {
    return {
      title: 'Free plan',
      subtitle: endDate ? `Premium ended ${endDate}` : "You don't have a subscription",
    };
  }
  return {
    title: status.period ? `Premium · ${planLabels[status.period].name}` : 'Premium',
    subtitle: `${endDateLabels[status.state]} ${endDate}`,
  };
}

export function SubscriptionScreen() {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const status = useSubscriptionStatus().data;
  const restore = useRestorePurchases();
  return (
    <Screen
      title="Subscription"
      footer={
        <>
          <BillingNotice outcome={restore.data} />
          <OfflineNotice action="restore purchases" />
          {profile.isPremium ? (
            <Button label="Manage in the App Store" onPress={openStoreSubscriptions} />
          ) : (
            <Button label="See plans" onPress={() => navigation.navigate('Paywall')} />
          )}
          <Button
            label="Restore purchases"
            variant="secondary"
            requiresNetwork
            busy={restore.isPending}
            onPress={restore.mutate}
          />
        </>
      }
    >
      <PremiumBanner {...describePlan(profile, status)} />
      {status?.state === 'gracePeriod' && (
        <Notice>Your last payment didn't go through. Update it in the App Store to keep Premium.</Notice>
      )}
      <SectionHeader title={profile.isPremium ? 'Your benefits' : 'With Premium'} />
      <Card>
        <PremiumBenefits />
      </Card>
    </Screen>
  );
}
