import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {Modal, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, layout, spacing} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {Heading} from '../common/Text';
import {SpotPicker} from './SpotPicker';

export function SpotPickerModal({
  onSelect,
  onClose,
}: {
  onSelect(spotId: string): void;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('picker.title')}
      onRequestClose={onClose}>
      <View style={styles.modal}>
        <View
          style={[
            layout.row,
            styles.header,
            {paddingTop: insets.top + spacing.xs},
          ]}>
          <Heading color="onBrand" style={layout.fill}>
            {t('picker.title')}
          </Heading>
          <IconButton
            icon={X}
            color="onBrand"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <SpotPicker
          onSelect={async spotId => {
            onSelect(spotId);
            onClose();
          }}
        />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: {flex: 1, backgroundColor: colors.background},
  header: {
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    backgroundColor: colors.brand,
  },
}));
