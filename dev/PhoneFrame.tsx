import { BatteryFullIcon } from 'phosphor-react-native/src/icons/BatteryFull';
import { CellSignalFullIcon } from 'phosphor-react-native/src/icons/CellSignalFull';
import { WifiHighIcon } from 'phosphor-react-native/src/icons/WifiHigh';
import type { ReactNode } from 'react';
import { DialogHost } from './fakes/dialogs';

export function PhoneFrame({ children }: { children: ReactNode }) {
  return (
    <main className="phone">
      {children}
      <DialogHost />
      <div className="status-bar" aria-hidden>
        9:41
        <span>
          <CellSignalFullIcon size={18} color="white" weight="fill" />
          <WifiHighIcon size={18} color="white" weight="bold" />
          <BatteryFullIcon size={20} color="white" weight="fill" />
        </span>
      </div>
      <div className="home-indicator" />
    </main>
  );
}
