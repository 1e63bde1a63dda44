export {LogDipHeaderButton} from './LogDipHeaderButton';
export {LogScreen} from './LogScreen';
