import NetInfo from '@react-native-community/netinfo';
import type {Services} from '../interfaces';
import {createStore} from '../store';

export function createConnectivity(): Services['connectivity'] {
  const store = createStore({isOnline: true});
  // The default reachability test polls a Google server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(({isConnected}) =>
    store.setState({isOnline: isConnected !== false}),
  );
  return store;
}
