import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../../stylesheets';
import {IconButton} from '../Button';
import {Text} from '../Text';
import {Input, type InputProps} from './Input';

interface StepperProps extends PropsWithChildren {
  label: string;
  onStep(direction: 1 | -1): void;
}

export function Stepper({label, onStep, children}: StepperProps) {
  const {t} = useTranslation();
  return (
    <View style={layout.stretchedRow}>
      <IconButton
        isFilled
        icon={Minus}
        label={t('common.decrease', {label})}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        isFilled
        icon={Plus}
        label={t('common.increase', {label})}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

export function NumberInput({unit, ...props}: InputProps & {unit: string}) {
  return (
    <Input
      inputMode="numeric"
      selectTextOnFocus
      trailing={<Text color="textMuted">{unit}</Text>}
      frameStyle={layout.fill}
      style={styles.number}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  number: {textAlign: 'right', fontSize: 22, fontWeight: '700'},
});
