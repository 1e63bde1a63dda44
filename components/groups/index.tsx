export {GroupFormScreen} from './GroupFormScreen';
export {GroupScreen} from './GroupScreen';
export {GroupsScreen} from './GroupsScreen';
export {JoinGroupScreen} from './JoinGroupScreen';
