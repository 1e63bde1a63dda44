import type {PropsWithChildren} from 'react';
import {createApi} from '../../services/api/endpoints';
import {createHttpClient} from '../../services/api/http-client';
import {useStore} from '../../services/hooks/store';
import {cancelSubscription, lapseSubscription} from '../fakes/billing';
import {device, directTransport} from '../preview/browser-device';
import {DeviceSelect} from './controls';
import {restartApp, simulateForeground} from './phone-frame';

async function lapseEntitlement(token: string) {
  await lapseSubscription(
    device,
    createApi(
      createHttpClient({transport: directTransport, language: 'en', token}),
    ),
  );
  simulateForeground();
}

export function DeviceControls({children}: PropsWithChildren) {
  const {token, subscription} = useStore(device);
  return (
    <>
      <section>
        <h2>Phone</h2>
        <DeviceSelect
          label="Network"
          field="network"
          labelsByValue={{
            online: 'Online',
            offline: 'Offline',
            hanging: 'Hangs',
            droppingResponses: 'Loses responses',
          }}
        />
        <DeviceSelect
          label="Language"
          field="languageTag"
          labelsByValue={{
            '': 'As the browser',
            en: 'English',
            nb: 'Norsk',
            sv: 'Svenska',
            da: 'Dansk',
          }}
          onChanged={restartApp}
        />
        {children}
        <DeviceSelect
          label="Location"
          field="locationMode"
          labelsByValue={{
            available: 'Oslo',
            denied: 'Denied',
            disabled: 'Turned off',
            timeout: 'Times out',
            unavailable: 'Unavailable',
          }}
        />
        <DeviceSelect
          label="Health access"
          field="healthPermission"
          labelsByValue={{
            undetermined: 'Granted when asked',
            granted: 'Granted',
            denied: 'Denied',
            unavailable: 'No health store',
          }}
        />
        <DeviceSelect
          label="Health store"
          field="healthMode"
          labelsByValue={{working: 'Works', failing: 'Fails'}}
        />
        <DeviceSelect
          label="Notifications"
          field="notificationPermission"
          labelsByValue={{
            granted: 'Allowed',
            inexact: 'No exact alarms',
            denied: 'Denied',
          }}
        />
        <DeviceSelect
          label="Storage"
          field="storageMode"
          labelsByValue={{
            working: 'Works',
            failingWrites: 'Writes fail',
            failingReads: 'Reads fail',
          }}
        />
      </section>
      <section>
        <h2>Billing</h2>
        <DeviceSelect
          label="Store"
          field="billingMode"
          labelsByValue={{
            accepting: 'Accepts purchases',
            refusing: 'Refuses purchases',
            emptyRestore: 'Nothing to restore',
            production: 'None, as in production',
          }}
        />
        <div className="buttons">
          <button
            disabled={!token}
            onClick={() => token && lapseEntitlement(token)}>
            Lapse now
          </button>
          <button
            disabled={!subscription?.isRenewing}
            onClick={() => cancelSubscription(device)}>
            Cancel renewal
          </button>
        </div>
      </section>
    </>
  );
}
