import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../contexts/services-context';
import {createLockedSnapshot, createWidgetSnapshot} from '../widget-snapshot';
import {useSpotForecast} from './forecast';
import {useFormatter} from './formatter';
import {useUser} from './profile';
import {useOwnSpotIds} from './spots';
import {useTodayIndex} from './time';

/** Publishes the home spot's timeline whenever one of its inputs changes. */
export function useHomeSpotWidget(): void {
  const {t} = useTranslation();
  const {widgetStore, clock} = useServices();
  const formatter = useFormatter();
  const {paidUntil} = useUser();
  const [homeSpotId] = useOwnSpotIds();
  const {query, sources} = useSpotForecast(homeSpotId);
  const forecast = query.data;
  const todayIndex = useTodayIndex();

  useEffect(() => {
    widgetStore.writeSnapshot(
      createWidgetSnapshot(
        {...sources, forecast, paidUntil},
        clock.getTime(),
        t,
        formatter,
      ),
    );
  }, [
    widgetStore,
    sources,
    forecast,
    paidUntil,
    clock,
    t,
    formatter,
    todayIndex,
  ]);
}

export function useLockedWidget(): void {
  const {t} = useTranslation();
  const {widgetStore} = useServices();
  useEffect(() => {
    widgetStore.writeSnapshot(createLockedSnapshot(t));
  }, [widgetStore, t]);
}
