import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { colors } from '../../../app/src/constants/theme';
import { Desk } from './Desk.js';
import './desk.css';

const root = document.getElementById('root');
for (const [name, color] of Object.entries(colors)) {
  root.style.setProperty(`--${name}`, color);
}

createRoot(root).render(
  <QueryClientProvider client={new QueryClient()}>
    <Desk />
  </QueryClientProvider>,
);
