import '@fontsource/roboto/400.css';
import '@fontsource/roboto/700.css';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState} from 'react';
import {createRoot} from 'react-dom/client';
import {BackendControls} from './BackendControls';
import {Select} from './controls';
import {DeviceControls} from './DeviceControls';
import {DeviceRecords} from './DeviceRecords';

const SCREEN_SIZES = {
  large: {width: 390, height: 844},
  small: {width: 360, height: 640},
};

function Preview() {
  const [screenSize, setScreenSize] =
    useState<keyof typeof SCREEN_SIZES>('large');
  const [colorScheme, setColorScheme] = useState('light dark');
  return (
    <main>
      <iframe
        title="Isvak"
        src="/phone.html"
        {...SCREEN_SIZES[screenSize]}
        style={{colorScheme}}
      />
      <aside>
        <BackendControls />
        <DeviceControls>
          <Select
            label="Screen"
            value={screenSize}
            labelsByValue={{large: '390 × 844', small: '360 × 640'}}
            onChange={setScreenSize}
          />
          <Select
            label="Theme"
            value={colorScheme}
            labelsByValue={{
              'light dark': 'As the browser',
              light: 'Light',
              dark: 'Dark',
            }}
            onChange={setColorScheme}
          />
        </DeviceControls>
        <DeviceRecords />
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <Preview />
  </QueryClientProvider>,
);
