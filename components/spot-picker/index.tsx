export {FollowSpotScreen, HomeSpotScreen} from './SpotPickerScreens';
export {OwnSpotsScreen} from './OwnSpotsScreen';
export {SpotPickerModal} from './SpotPickerModal';
