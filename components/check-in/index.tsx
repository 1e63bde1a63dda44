export {AddBuddyScreen} from './AddBuddyScreen';
export {BuddiesScreen} from './BuddiesScreen';
export {CheckInBar} from './CheckInBar';
export {CheckInScreen} from './CheckInScreen';
export {useStartRefusalToast} from './start-refusal';
