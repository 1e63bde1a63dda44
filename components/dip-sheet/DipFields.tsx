import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {layout, useInputStyles} from '../../stylesheets';
import {Field} from '../common/forms/Field';
import {TemperatureField} from '../common/forms/TemperatureField';
import {TimeField} from '../common/forms/TimeField';
import {Icon} from '../common/Icon';
import {SwitchRow} from '../common/SwitchRow';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {DurationField} from './DurationField';

interface DipFieldsProps {
  spotName: string;
  prefillTempC: number | null;
  onChangeSpot(): void;
}

export function DipFields({
  spotName,
  prefillTempC,
  onChangeSpot,
}: DipFieldsProps) {
  const {t} = useTranslation();
  const inputStyles = useInputStyles();
  const {field: saunaField} = useController({name: 'sauna'});
  return (
    <>
      <Field label={t('dip.spot')}>
        <Touchable
          aria-label={t('spot.change', {name: spotName})}
          onPress={onChangeSpot}
          style={inputStyles.frame}>
          <Text numberOfLines={1} style={[inputStyles.text, layout.fill]}>
            {spotName}
          </Text>
          <Icon icon={ChevronRight} color="outline" size={20} />
        </Touchable>
      </Field>
      <TimeField name="startedAt" label={t('dip.time')} />
      <DurationField name="durationSec" />
      <TemperatureField name="waterTempC" prefillTempC={prefillTempC} />
      <SwitchRow
        icon={Flame}
        title={t('dip.sauna')}
        isOn={saunaField.value}
        onChange={saunaField.onChange}
      />
    </>
  );
}
