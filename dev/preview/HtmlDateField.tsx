import {View} from 'react-native';
import {createLocalMoment, parseLocalTime} from '../../models';
import type {DateFieldProps} from '../../services/interfaces';
import {useColors, useInputStyles} from '../../stylesheets';

export function HtmlDateField({label, epochMs, onChange}: DateFieldProps) {
  return (
    <View style={useInputStyles().frame}>
      <input
        type="datetime-local"
        aria-label={label}
        value={
          Number.isNaN(epochMs)
            ? ''
            : createLocalMoment(epochMs).format('YYYY-MM-DDTHH:mm')
        }
        onChange={event => onChange(parseLocalTime(event.target.value))}
        style={{color: useColors().text}}
      />
    </View>
  );
}
