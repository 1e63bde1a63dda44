import {View} from 'react-native';
import {createLocalMoment, formatTimeOfDay, parseLocalTime} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import type {DateFieldProps} from '../../services/interfaces';
import {useColors, useInputStyles} from '../../stylesheets';

export function HtmlDateField({label, epochMs, onChange}: DateFieldProps) {
  const {formatDate} = useFormatter();
  const style = {color: useColors().text};
  const isComplete = !Number.isNaN(epochMs);
  return (
    <View style={useInputStyles().frame}>
      <input
        type="datetime-local"
        aria-label={label}
        value={
          isComplete
            ? createLocalMoment(epochMs).format('YYYY-MM-DDTHH:mm')
            : ''
        }
        onChange={event => onChange(parseLocalTime(event.target.value))}
        style={style}
      />
      <span aria-hidden style={style}>
        {isComplete &&
          `${formatDate(epochMs, 'dateYear')}, ${formatTimeOfDay(epochMs)}`}
      </span>
    </View>
  );
}
