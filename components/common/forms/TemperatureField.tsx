import Diff from 'lucide-react-native/icons/diff';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  clampNumber,
  convertFromCelsius,
  convertToCelsius,
  parseTemperature,
  WATER_TEMPERATURE_RANGE_C,
} from '../../../models';
import {useFormatter} from '../../../services/hooks/formatter';
import {useTemperatureUnit} from '../../../services/hooks/profile';
import {spacing} from '../../../stylesheets';
import {MINUS_SIGN} from '../../../translation/formatter';
import {IconButton} from '../Button';
import {Field} from './Field';
import {NumberInput, Stepper} from './Stepper';

/** In the displayed unit. */
const STEP_DEGREES = 0.5;
const DEFAULT_STEP_ORIGIN_C = 5;

interface TemperatureFieldProps {
  name: string;
  /** Shown while the form value is undefined. */
  prefillTempC?: number | null;
  /** The value that the steppers start from while the field holds no number. */
  stepOriginC?: number;
}

function toggleSign(text: string): string {
  const unsignedText = text.trim().replace(/^[+\-\u2010-\u2015\u2212]/, '');
  return /^\s*[-\u2010-\u2015\u2212]/.test(text)
    ? unsignedText
    : MINUS_SIGN + unsignedText;
}

export function TemperatureField({
  name,
  prefillTempC = null,
  stepOriginC = DEFAULT_STEP_ORIGIN_C,
}: TemperatureFieldProps) {
  const {t} = useTranslation();
  const {formatTemperature, formatTemperatureNumber, unitSymbol} =
    useFormatter();
  const unit = useTemperatureUnit();
  const {field, fieldState} = useController({name});
  const text: string =
    field.value ??
    (prefillTempC === null ? '' : formatTemperatureNumber(prefillTempC));
  const label = t('common.waterTemperature');
  const {min, max} = WATER_TEMPERATURE_RANGE_C;

  function stepTemperature(direction: number) {
    const degrees = convertFromCelsius(
      parseTemperature(text, unit) ?? stepOriginC,
      unit,
    );
    const tempC = convertToCelsius(degrees + direction * STEP_DEGREES, unit);
    field.onChange(
      formatTemperatureNumber(clampNumber(tempC, WATER_TEMPERATURE_RANGE_C)),
    );
  }

  return (
    <Field
      label={label}
      limits={{min: formatTemperature(min), max: formatTemperature(max)}}
      error={fieldState.error}>
      <Stepper label={label} onStep={stepTemperature}>
        <NumberInput
          aria-label={label}
          inputMode="decimal"
          unit={unitSymbol}
          value={text}
          isInvalid={fieldState.invalid}
          onChangeText={field.onChange}
          // Decimal keypads have no minus key.
          leading={
            <IconButton
              icon={Diff}
              label={t('common.toggleSign')}
              onPress={() => field.onChange(toggleSign(text))}
              style={styles.signButton}
            />
          }
        />
      </Stepper>
    </Field>
  );
}

const styles = StyleSheet.create({
  signButton: {marginLeft: -spacing.md, marginVertical: -1},
});
