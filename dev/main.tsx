import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { ControlPanel } from './ControlPanel';
import './fonts.css';
import { PhoneFrame } from './PhoneFrame';
import './preview.css';
import { previewPlatform } from './previewPlatform';

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <PhoneFrame>
      <App platform={previewPlatform} />
    </PhoneFrame>
    <ControlPanel />
  </>,
);
