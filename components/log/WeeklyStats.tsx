import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {DipHistory, Season} from '../../models';
import {useIsPaid} from '../../services/hooks/profile';
import {layout} from '../../stylesheets';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {useStackNavigation} from '../routes';
import {WeeklyChart} from './WeeklyChart';

/** On a shorter screen the open chart would push the latest dip out of view. */
const MIN_HEIGHT_FOR_OPEN_CHART = 780;

export function WeeklyStats({
  history,
  season,
}: {
  history: DipHistory;
  season: Season;
}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isPaid = useIsPaid();
  const [isExpanded, setIsExpanded] = useState(
    useWindowDimensions().height >= MIN_HEIGHT_FOR_OPEN_CHART,
  );
  const chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View style={layout.stack}>
      <ListRow
        icon={ChartColumn}
        title={t('log.weeklyStats')}
        aria-expanded={isPaid ? isExpanded : undefined}
        trailing={
          <Icon icon={isPaid ? chevron : Lock} color="outline" size={20} />
        }
        onPress={() =>
          isPaid ? setIsExpanded(!isExpanded) : navigation.navigate('Paywall')
        }
      />
      {isPaid && isExpanded && (
        <WeeklyChart key={season.id} history={history} season={season} />
      )}
    </View>
  );
}
