import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getIsoWeekNumber, getMondayIndex} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import {layout} from '../../stylesheets';
import {ListHeading} from '../common/ListHeading';

export const WeekHeading = memo(
  ({weekIndex, dipCount}: {weekIndex: number; dipCount: number}) => {
    const {t} = useTranslation();
    const {formatDay} = useFormatter();
    const weekName = t('log.week', {number: getIsoWeekNumber(weekIndex)});
    const firstDate = formatDay(getMondayIndex(weekIndex), 'date');
    const lastDate = formatDay(getMondayIndex(weekIndex + 1) - 1, 'dateYear');
    return (
      <View style={layout.gutter}>
        <ListHeading
          title={`${weekName} · ${firstDate} – ${lastDate}`}
          detail={t('common.dipCount', {count: dipCount})}
        />
      </View>
    );
  },
);
