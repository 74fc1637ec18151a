import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { browserDevice } from './browserDevice';

createRoot(document.getElementById('phone') as HTMLElement).render(
  <App
    device={browserDevice}
    settings={{ apiUrl: `${location.origin}/api` }}
  />,
);
