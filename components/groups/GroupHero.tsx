import Share from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getSeason, type Group} from '../../models';
import {useServices} from '../../services/contexts/services-context';
import {useFormatter} from '../../services/hooks/formatter';
import {useTodayIndex} from '../../services/hooks/time';
import {layout, spacing} from '../../stylesheets';
import {Button} from '../common/Button';
import {Hero} from '../common/Hero';
import {Caption, Heading, Text} from '../common/Text';
import {useErrorToast} from '../common/Toast';

export function GroupHero({group: {name, code, memberCount}}: {group: Group}) {
  const {t} = useTranslation();
  const {shareText} = useServices();
  const showErrorToast = useErrorToast();
  const seasonName = useFormatter().formatSeason(getSeason(useTodayIndex()));
  return (
    <Hero>
      <Heading variant="title" color="onBrand">
        {name}
      </Heading>
      <Caption color="onBrandMuted">{`${t('groups.memberCount', {count: memberCount})} · ${seasonName}`}</Caption>
      <View style={[layout.row, styles.codeRow]}>
        <View style={layout.fill}>
          <Caption variant="footnote" color="onBrandMuted">
            {t('groups.code')}
          </Caption>
          <Text
            testID="group-code"
            selectable
            variant="title"
            color="onBrand"
            style={styles.code}>
            {code}
          </Text>
        </View>
        <Button
          variant="primaryOnBrand"
          icon={Share}
          label={t('groups.share')}
          onPress={() =>
            shareText(t('groups.shareText', {name, code})).catch(showErrorToast)
          }
        />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  codeRow: {paddingTop: spacing.md, paddingBottom: spacing.sm},
  code: {letterSpacing: 3},
});
