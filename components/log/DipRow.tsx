import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flame from 'lucide-react-native/icons/flame';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LocalDip} from '../../services/hooks/dip-history';
import {useFormatter} from '../../services/hooks/formatter';
import {useSpot} from '../../services/hooks/spots';
import {layout} from '../../stylesheets';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {Text} from '../common/Text';
import {useDipSheet} from '../dip-sheet';
import {TemperatureTile} from './TemperatureTile';

export const DipRow = memo(({dip}: {dip: LocalDip}) => {
  const {t} = useTranslation();
  const {formatDateTime, formatDuration, formatTemperature} = useFormatter();
  const openDipSheet = useDipSheet();
  const spot = useSpot(dip.spotId);
  const dateTime = formatDateTime(Date.parse(dip.startedAt));
  const duration = formatDuration(dip.durationSec);
  const labelParts = [
    dateTime,
    spot.name,
    dip.waterTempC !== null && formatTemperature(dip.waterTempC),
    duration,
    dip.sauna && t('dip.sauna'),
    dip.syncStatus !== 'synced' && t(`dip.${dip.syncStatus}`),
  ];
  return (
    <View style={layout.gutter}>
      <ListRow
        testID="dip-row"
        aria-label={labelParts.filter(Boolean).join(', ')}
        leading={<TemperatureTile tempC={dip.waterTempC} />}
        title={dateTime}
        subtitle={spot.name}
        onPress={() => openDipSheet({savedDip: dip})}
        trailing={
          <View style={styles.figures}>
            <Text variant="caption">{duration}</Text>
            <View style={layout.row}>
              {dip.syncStatus === 'pending' && (
                <Icon icon={CloudOff} color="textMuted" size={16} />
              )}
              {dip.syncStatus === 'rejected' && (
                <Icon icon={TriangleAlert} color="danger" size={16} />
              )}
              {dip.sauna && <Icon icon={Flame} color="warning" size={18} />}
            </View>
          </View>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({figures: {alignItems: 'flex-end', gap: 2}});
