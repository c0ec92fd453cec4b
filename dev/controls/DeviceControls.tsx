import { useStore } from '../../src/hooks/useStore';
import type { Store } from '../../src/utils/createStore';
import { deniesPermissions, isOffline } from '../previewSettings';

function SettingCheckbox({ label, setting }: { label: string; setting: Store<boolean> }) {
  return (
    <label>
      <input
        type="checkbox"
        checked={useStore(setting)}
        onChange={event => setting.setValue(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

export default function DeviceControls() {
  return (
    <section>
      <h2>Device</h2>
      <SettingCheckbox label="Offline" setting={isOffline} />
      <SettingCheckbox label="Deny permissions" setting={deniesPermissions} />
    </section>
  );
}
