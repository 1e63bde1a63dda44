import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {formatTimeOfDay, TIME_ZONE} from '../../models';
import {
  layout,
  targetSizes,
  useColors,
  useInputStyles,
} from '../../stylesheets';
import {useFormatter} from '../hooks/formatter';
import type {DateFieldProps} from '../interfaces';

function getPickerProps({epochMs, onChange}: DateFieldProps) {
  return {
    value: new Date(epochMs),
    timeZoneName: TIME_ZONE,
    onValueChange: (_: unknown, date: Date) => onChange(date.getTime()),
  };
}

export function IosDateField(props: DateFieldProps) {
  return (
    <View style={[layout.row, styles.iosField]}>
      <DateTimePicker
        {...getPickerProps(props)}
        mode="datetime"
        display="compact"
        accentColor={useColors().accent}
        accessibilityLabel={props.label}
      />
    </View>
  );
}

/** Android has separate dialogs for date and time. */
export function AndroidDateField(props: DateFieldProps) {
  const inputStyles = useInputStyles();
  const colors = useColors();
  const textsByMode = {
    date: useFormatter().formatDate(props.epochMs, 'dateYear'),
    time: formatTimeOfDay(props.epochMs),
  };
  return (
    <View style={layout.stretchedRow}>
      {(['date', 'time'] as const).map(mode => (
        <Pressable
          key={mode}
          role="button"
          aria-label={`${props.label}: ${textsByMode[mode]}`}
          android_ripple={{color: colors.divider}}
          onPress={() =>
            DateTimePickerAndroid.open({
              ...getPickerProps(props),
              mode,
              is24Hour: true,
            })
          }
          style={[inputStyles.frame, mode === 'date' && layout.fill]}>
          <Text style={inputStyles.text}>{textsByMode[mode]}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({iosField: {minHeight: targetSizes.standard}});
