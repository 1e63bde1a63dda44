import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  clampNumber,
  DEFAULT_DIP_DURATION_SEC,
  DIP_DURATION_RANGE_SEC,
  formatDurationText,
  parseDuration,
  type DurationText,
} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import {Field} from '../common/forms/Field';
import {NumberInput, Stepper} from '../common/forms/Stepper';

const STEP_SEC = 30;

export function DurationField({name}: {name: string}) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatter();
  const {field, fieldState} = useController({name});
  const text: DurationText = field.value;
  const {min, max} = DIP_DURATION_RANGE_SEC;

  /** Moves to the next multiple of the step in `direction`. */
  function stepDuration(direction: number) {
    const stepCount =
      (parseDuration(text) ?? DEFAULT_DIP_DURATION_SEC) / STEP_SEC;
    const nextStepCount =
      direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
    field.onChange(
      formatDurationText(
        clampNumber(nextStepCount * STEP_SEC, DIP_DURATION_RANGE_SEC),
      ),
    );
  }

  return (
    <Field
      label={t('dip.duration')}
      limits={{min: formatDuration(min), max: formatDuration(max)}}
      error={fieldState.error}>
      <Stepper label={t('dip.duration')} onStep={stepDuration}>
        {(['minutes', 'seconds'] as const).map(part => (
          <NumberInput
            key={part}
            aria-label={t(`dip.${part}`)}
            unit={t(`units.${part}`)}
            value={text[part]}
            isInvalid={fieldState.invalid}
            onChangeText={value => field.onChange({...text, [part]: value})}
          />
        ))}
      </Stepper>
    </Field>
  );
}
