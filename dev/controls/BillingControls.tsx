import { useStore } from '../../src/hooks/useStore';
import { useDevRoute } from '../devApi';
import { currentIconId } from '../fakes/appIcon';
import {
  approvePendingPurchase,
  ENTITLEMENT_PATH,
  expireSubscription,
  pendingPurchase,
  purchaseOutcome,
  purchaseOutcomes,
  type PurchaseOutcome,
} from '../fakes/billing';

export default function BillingControls() {
  const pendingRequest = useStore(pendingPurchase);
  const entitlement = useDevRoute(ENTITLEMENT_PATH);
  return (
    <section>
      <h2>App Store</h2>
      <label>
        Purchase outcome{' '}
        <select
          value={useStore(purchaseOutcome)}
          onChange={event => purchaseOutcome.setValue(event.target.value as PurchaseOutcome)}
        >
          {purchaseOutcomes.map(outcome => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
      {pendingRequest && (
        <button onClick={() => approvePendingPurchase(pendingRequest)}>Approve purchase</button>
      )}
      <button disabled={!entitlement} onClick={() => expireSubscription().then(() => location.reload())}>
        Expire subscription
      </button>
      <p>Home Screen icon: {useStore(currentIconId)}</p>
    </section>
  );
}
