import { useStore } from '../../src/hooks/useStore';
import type { Store } from '../../src/utils/createStore';
import { useDevRoute } from '../devApi';
import { currentIconId } from '../fakes/appIcon';
import {
  approvePendingPurchase,
  ENTITLEMENT_PATH,
  expireSubscription,
  pendingPurchase,
  priceOutcome,
  priceOutcomes,
  purchaseOutcome,
  purchaseOutcomes,
} from '../fakes/billing';

interface OutcomeSelectProps<Outcome> {
  label: string;
  setting: Store<Outcome>;
  outcomes: readonly Outcome[];
}

function OutcomeSelect<Outcome extends string>({ label, setting, outcomes }: OutcomeSelectProps<Outcome>) {
  return (
    <label>
      {label}{' '}
      <select value={useStore(setting)} onChange={event => setting.setValue(event.target.value as Outcome)}>
        {outcomes.map(outcome => (
          <option key={outcome}>{outcome}</option>
        ))}
      </select>
    </label>
  );
}

export default function BillingControls() {
  const pendingRequest = useStore(pendingPurchase);
  const entitlement = useDevRoute(ENTITLEMENT_PATH);
  return (
    <section>
      <h2>App Store</h2>
      <OutcomeSelect label="Price outcome" setting={priceOutcome} outcomes={priceOutcomes} />
      <OutcomeSelect label="Purchase outcome" setting={purchaseOutcome} outcomes={purchaseOutcomes} />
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
