import Thermometer from 'lucide-react-native/icons/thermometer';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {UserReading} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {useFormatter} from '../../services/hooks/formatter';
import {ListRow} from '../common/ListRow';
import {RemoveButton} from '../common/RemoveButton';
import {Heading} from '../common/Text';
import {useUndoableDeletion} from '../common/undoable-deletion';

const RECENT_READING_COUNT = 5;

export function RecentReadings({
  spotId,
  readings,
}: {
  spotId: string;
  readings: readonly UserReading[];
}) {
  const {t} = useTranslation();
  const {log} = useAccount();
  const {formatDateTime, formatTemperature} = useFormatter();
  const deleteReading = useUndoableDeletion(
    t('reading.removed'),
    log.deleteReading,
    log.restoreReading,
  );
  const recentReadings = readings
    .filter(reading => reading.spotId === spotId && !reading.deleted)
    .sort((left, right) => (left.takenAt < right.takenAt ? 1 : -1))
    .slice(0, RECENT_READING_COUNT);
  return (
    recentReadings.length > 0 && (
      <View>
        <Heading>{t('reading.recent')}</Heading>
        {recentReadings.map(({id, tempC, takenAt}) => (
          <ListRow
            key={id}
            icon={Thermometer}
            title={formatTemperature(tempC)}
            subtitle={formatDateTime(Date.parse(takenAt))}
            control={
              <RemoveButton
                name={formatTemperature(tempC)}
                onPress={() => deleteReading(id)}
              />
            }
          />
        ))}
      </View>
    )
  );
}
