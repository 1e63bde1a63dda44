import {useQuery} from '@tanstack/react-query';
import {createLocalMoment} from '../../models';
import {writeCredentials} from '../../services/credentials';
import type {BackendState, RecordedMessage} from '../control-api';
import {controlApi, device, fakeServices} from '../preview/browser-device';
import {RecordList, Select} from './controls';
import {restartApp, simulateForeground} from './phone-frame';

const POLL_OPTIONS = {
  refetchInterval: 1000,
  refetchIntervalInBackground: true,
  networkMode: 'always',
} as const;
const CLOCK_STEPS_SECONDS = {
  '+1 min': 60,
  '+5 min': 300,
  '+30 min': 1800,
  '+6 h': 21_600,
  '+1 day': 86_400,
  '+1 week': 604_800,
};

async function signInDemoAccount() {
  await writeCredentials(fakeServices, await controlApi.signInDemoAccount());
  restartApp();
}

function MessageList({
  title,
  listMessages,
}: {
  title: string;
  listMessages(): Promise<RecordedMessage[]>;
}) {
  const {data = []} = useQuery({
    queryKey: [title],
    queryFn: listMessages,
    ...POLL_OPTIONS,
  });
  return (
    <RecordList
      title={title}
      lines={data.map(({to, text}) => `To ${to}: ${text}`).reverse()}
    />
  );
}

export function BackendControls() {
  const {
    data: state,
    dataUpdatedAt,
    refetch,
  } = useQuery({
    queryKey: ['state'],
    queryFn: controlApi.getState,
    ...POLL_OPTIONS,
  });

  async function applyChange(request: Promise<BackendState>) {
    device.setState({clockOffsetMs: (await request).clockOffsetMs});
    simulateForeground();
    await refetch();
  }

  return (
    <>
      <section>
        <h2>Account</h2>
        <p>
          Sign in with any email address and the code below, or use the demo
          account.
        </p>
        <div className="buttons">
          <button onClick={signInDemoAccount}>Sign in demo account</button>
          <button onClick={restartApp}>Restart app</button>
        </div>
      </section>
      <MessageList title="Emails" listMessages={controlApi.listEmails} />
      {state && (
        <section>
          <h2>Server</h2>
          <p>
            Oslo time:{' '}
            {createLocalMoment(dataUpdatedAt + state.clockOffsetMs).format(
              'YYYY-MM-DD HH:mm',
            )}
          </p>
          <div className="buttons">
            {Object.entries(CLOCK_STEPS_SECONDS).map(([label, seconds]) => (
              <button
                key={label}
                onClick={() => applyChange(controlApi.advanceClock(seconds))}>
                {label}
              </button>
            ))}
            <button onClick={() => applyChange(controlApi.resetBackend())}>
              Reset clock and demo data
            </button>
          </div>
          {state.isSampleForecast && (
            <>
              <Select
                label="Forecast"
                value={state.forecastMode}
                labelsByValue={{
                  seasonal: 'By season',
                  fixed: 'Fixed at 6.1 °C',
                  uncovered: 'No ocean model',
                  unavailable: 'Forced 503',
                }}
                onChange={forecastMode =>
                  applyChange(controlApi.setModes({forecastMode}))
                }
              />
              <p>
                The forecast is sample data. A change applies at the spot’s next
                refresh: press +30 min.
              </p>
            </>
          )}
          <Select
            label="SMS gateway"
            value={state.smsMode}
            labelsByValue={{
              accepting: 'Accepts',
              failing: 'Fails',
              hanging: 'Hangs',
            }}
            onChange={smsMode => applyChange(controlApi.setModes({smsMode}))}
          />
        </section>
      )}
      <MessageList title="Text messages" listMessages={controlApi.listSms} />
    </>
  );
}
