import { BatteryFullIcon } from 'phosphor-react-native/src/icons/BatteryFull';
import { CellSignalFullIcon } from 'phosphor-react-native/src/icons/CellSignalFull';
import { WifiHighIcon } from 'phosphor-react-native/src/icons/WifiHigh';
import type { ReactNode } from 'react';
import { useStore } from '../src/hooks/useStore';
import { DialogHost } from './fakes/dialogs';
import { statusBarStack } from './fakes/FakeStatusBar';

export function PhoneFrame({ children }: { children: ReactNode }) {
  const color = useStore(statusBarStack).at(-1)?.barStyle === 'dark-content' ? 'black' : 'white';
  return (
    <main className="phone">
      {children}
      <DialogHost />
      <div className="status-bar" style={{ color }} aria-hidden>
        9:41
        <span>
          <CellSignalFullIcon size={18} color={color} weight="fill" />
          <WifiHighIcon size={18} color={color} weight="bold" />
          <BatteryFullIcon size={20} color={color} weight="fill" />
        </span>
      </div>
      <div className="home-indicator" style={{ background: color }} />
    </main>
  );
}
