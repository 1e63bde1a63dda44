import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../stylesheets';
import {Link} from '../common/Link';
import {Caption} from '../common/Text';

export function Attribution() {
  const {t} = useTranslation();
  return (
    <View>
      <View style={layout.row}>
        <Link label={t('credits.forecastSource')} url="https://api.met.no/" />
        <Caption>·</Caption>
        <Link
          label="CC BY 4.0"
          url="https://creativecommons.org/licenses/by/4.0/"
        />
      </View>
      <Caption variant="footnote">{t('credits.forecastText')}</Caption>
    </View>
  );
}
