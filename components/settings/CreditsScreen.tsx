import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../stylesheets';
import {Link} from '../common/Link';
import {Screen} from '../common/Screen';
import {Caption, Heading} from '../common/Text';
import {Attribution} from '../spot';

/** Each credit is in its publisher's own wording, and is not translated. */
const SPOT_CREDITS = [
  {
    label: '© OpenStreetMap contributors, ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {label: '© Kartverket, CC BY 4.0', url: 'https://www.kartverket.no/'},
  {
    label: 'Oslo kommune, Bymiljøetaten, NLOD',
    url: 'https://www.oslo.kommune.no/',
  },
  {
    label: 'Havs- och vattenmyndigheten, CC0',
    url: 'https://www.havochvatten.se/',
  },
  {
    label:
      'Danmarks Miljøportal: Indeholder data, som benyttes i henhold til vilkår for brug af danske offentlige data',
    url: 'https://miljoeportal.dk/',
  },
  {label: 'European Environment Agency', url: 'https://www.eea.europa.eu/'},
];

export function CreditsScreen() {
  const {t} = useTranslation();
  return (
    <Screen>
      <View style={layout.stack}>
        <Heading>{t('credits.forecastTitle')}</Heading>
        <Attribution />
      </View>
      <View style={layout.stack}>
        <Heading>{t('credits.spotsTitle')}</Heading>
        <View>
          <Caption>{t('credits.spotsText')}</Caption>
          {SPOT_CREDITS.map(credit => (
            <Link key={credit.url} {...credit} />
          ))}
        </View>
      </View>
    </Screen>
  );
}
