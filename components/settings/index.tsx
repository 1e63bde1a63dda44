export {CreditsScreen} from './CreditsScreen';
export {DisplayNameScreen} from './DisplayNameScreen';
export {SettingsScreen} from './SettingsScreen';
export {useHealthRevocationToast} from './health-revocation';
