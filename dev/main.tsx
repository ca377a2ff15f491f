import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { navigationRef } from '../src/navigation/stack';
import { PhoneFrame } from './PhoneFrame';
import './preview.css';
import { deviceServices } from './stand-ins/deviceServices';

// End-to-end tests store the address of their own server.
const apiBaseUrl =
  localStorage.getItem('preview:apiBaseUrl') ??
  (import.meta.env.VITE_API_BASE_URL as string | undefined) ??
  'http://127.0.0.1:3000';

// Lets the browser console and the screenshot script open any screen.
Object.assign(window, { navigationRef });

createRoot(document.getElementById('root') as HTMLElement).render(
  <PhoneFrame>
    <App apiBaseUrl={apiBaseUrl} deviceServices={deviceServices} />
  </PhoneFrame>,
);
