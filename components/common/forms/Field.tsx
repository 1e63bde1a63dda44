import type {PropsWithChildren} from 'react';
import type {FieldError} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ValidationCode} from '../../../models';
import {spacing} from '../../../stylesheets';
import {useAnnouncement} from '../announcement';
import {Caption} from '../Text';

export interface FieldProps extends PropsWithChildren {
  label: string;
  hint?: string;
  /** Its message is a ValidationCode. */
  error?: FieldError;
  /** The values that the error text names. */
  limits?: {min?: string | number; max: string | number};
}

export function Field({label, hint, error, limits, children}: FieldProps) {
  const {t} = useTranslation();
  const errorText =
    error && t(`validation.${error.message as ValidationCode}`, {...limits});
  useAnnouncement(errorText);
  return (
    <View style={styles.field}>
      <Caption variant="captionStrong">{label}</Caption>
      {children}
      {error && (
        <Caption role="alert" color="danger">
          {errorText}
        </Caption>
      )}
      {!error && hint ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: spacing.xs}});
