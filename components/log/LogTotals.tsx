import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {computeDipTotals, type HistoryEntry} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import {layout} from '../../stylesheets';
import {Facts} from '../common/Facts';

export function LogTotals({entries}: {entries: HistoryEntry[]}) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatter();
  const {dipCount, totalDurationSec, saunaShare} = computeDipTotals(entries);
  return (
    <View style={layout.section}>
      <Facts
        facts={[
          {
            label: t('log.totalDips', {count: dipCount}),
            value: String(dipCount),
          },
          {label: t('log.totalTime'), value: formatDuration(totalDurationSec)},
          {
            label: t('log.saunaShare'),
            value: t('common.percentage', {
              value: Math.round(saunaShare * 100),
            }),
          },
        ]}
      />
    </View>
  );
}
