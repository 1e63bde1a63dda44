import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import {App} from '../../App';
import type {SignInResponse} from '../../models';
import {writeCredentials} from '../../services/credentials';
import type {Services} from '../../services/interfaces';
import {controlApi, device, fakeServices} from './browser-device';
import {HtmlDateField} from './HtmlDateField';
import {OutlineMap} from './OutlineMap';

/** For the control panel, the browser tests and the benchmarks. */
const phoneControls = {
  device,
  storage: fakeServices.storage,
  writeCredentials: (credentials: SignInResponse) =>
    writeCredentials(fakeServices, credentials),
  simulateForeground: () =>
    document.dispatchEvent(new Event('visibilitychange')),
};

declare global {
  interface Window {
    phoneControls: typeof phoneControls;
  }
}

async function renderApp() {
  const [spots, {clockOffsetMs}] = await Promise.all([
    controlApi.listSpots(),
    controlApi.getState(),
  ]);
  device.setState({clockOffsetMs});
  const {languageTag, hasMapKey} = device.getState();
  const services: Services = {
    ...fakeServices,
    spots,
    languageTags: languageTag ? [languageTag] : navigator.languages,
    DateField: HtmlDateField,
    MapView: hasMapKey ? OutlineMap : null,
  };
  performance.mark('app-start');
  createRoot(document.getElementById('root') as HTMLElement).render(
    <App services={services} />,
  );
}

// BottomSheetTextInput calls this method, which react-native-web has only under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});
window.addEventListener('offline', () => device.setState({network: 'offline'}));
window.addEventListener('online', () => device.setState({network: 'online'}));
window.phoneControls = phoneControls;
void renderApp();
