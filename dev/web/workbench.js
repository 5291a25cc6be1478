import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {PALETTES} from '../../src/Palettes.js';
import PhoneFrame from './frame/PhoneFrame.js';
import Panel from './panel/Panel.js';
import './styles/workbench.css';

const queryClient = new QueryClient({
  defaultOptions: {
    // The servers are on this machine, so the browser's own link is beside the point.
    queries: {networkMode: 'always', retry: false},
    mutations: {networkMode: 'always'},
  },
});

const colors = Object.fromEntries(
  Object.entries(PALETTES.light).map(([name, light]) => [
    `--${name}`,
    `light-dark(${light}, ${PALETTES.dark[name]})`,
  ]),
);

/** The app in a phone's frame, beside the panel. */
export const showWorkbench = () =>
  createRoot(document.getElementById('root')).render(
    <QueryClientProvider client={queryClient}>
      <div className="workbench" style={colors}>
        <PhoneFrame />
        <Panel />
      </div>
    </QueryClientProvider>,
  );
