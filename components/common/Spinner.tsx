import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useColors, type ColorName} from '../../stylesheets';

export function Spinner({
  color = 'accent',
  size,
}: {
  color?: ColorName;
  size?: 'large';
}) {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useColors()[color]}
      size={size}
    />
  );
}
