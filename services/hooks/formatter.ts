import {resolveLanguage} from '../../models';
import {getFormatter, type Formatter} from '../../translation/formatter';
import {useServices} from '../contexts/services-context';
import {useTemperatureUnit} from './profile';

export function useFormatter(): Formatter {
  return getFormatter(
    resolveLanguage(useServices().languageTags),
    useTemperatureUnit(),
  );
}
