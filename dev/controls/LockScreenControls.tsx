import { focusManager } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useEffect } from 'react';
import { Logo } from '../../src/assets/art/Logo';
import { useStore } from '../../src/hooks/useStore';
import { getServerTime } from '../../src/utils/serverClock';
import { useDevRoute } from '../devApi';
import { FakeActivityCard } from '../fakes/FakeActivityCard';
import { activities, alerts, openAlert } from '../fakes/lockScreen';
import { allowsLiveActivities, gatewayCalls, getRegistration } from '../fakes/pushGateway';
import { replayPushes, type CapturedPush } from '../fakes/pushReplay';
import './lockScreen.css';

function setAllowsLiveActivities(isAllowed: boolean): void {
  allowsLiveActivities.setValue(isAllowed);
  if (!isAllowed) activities.setValue([]);
  // On a phone the change is made in Settings, from which the app returns to the foreground.
  focusManager.onFocus();
}

export default function LockScreenControls() {
  const outbox = useDevRoute<{ pushNotifications: CapturedPush[] }>('/dev/outbox');
  useEffect(() => {
    if (outbox) replayPushes(outbox.pushNotifications, getRegistration());
  }, [outbox]);
  const nowMs = getServerTime();
  const visibleActivities = useStore(activities).filter(
    ({ dismissalTimeMs = Infinity }) => dismissalTimeMs > nowMs,
  );
  const visibleAlerts = useStore(alerts);

  return (
    <section>
      <h2>Lock screen</h2>
      <div className="lock-screen">
        <header>
          {format(nowMs, 'EEEE, MMMM d')}
          <time>{format(nowMs, 'h:mm')}</time>
        </header>
        {visibleActivities.map(activity => (
          <FakeActivityCard key={activity.token} activity={activity} />
        ))}
        {visibleAlerts.map(alert => (
          <button key={alert.collapseKey} className="notification" onClick={() => openAlert(alert)}>
            <div className="app-icon">
              <Logo size={24} />
            </div>
            <div>
              <strong>{alert.title}</strong>
              {alert.body}
            </div>
          </button>
        ))}
        {visibleActivities.length + visibleAlerts.length === 0 && <p>Follow a game, then advance it.</p>}
      </div>
      <label>
        <input
          type="checkbox"
          checked={useStore(allowsLiveActivities)}
          onChange={event => setAllowsLiveActivities(event.target.checked)}
        />{' '}
        Allow Live Activities
      </label>
      <details className="gateway-calls">
        <summary>PushGateway calls</summary>
        <pre>{useStore(gatewayCalls).join('\n') || 'None yet'}</pre>
      </details>
    </section>
  );
}
