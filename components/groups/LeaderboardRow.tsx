import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LeaderboardMetric, RankedMember} from '../../models';
import {useAccount} from '../../services/contexts/account-context';
import {createThemedStyles, layout, radii, spacing} from '../../stylesheets';
import {MISSING_VALUE} from '../../translation/formatter';
import {Text} from '../common/Text';

export const LeaderboardRow = memo(
  ({member, rank, metric}: RankedMember & {metric: LeaderboardMetric}) => {
    const {t} = useTranslation();
    const styles = useStyles();
    const isCurrentUser = useAccount().userId === member.userId;
    const name = member.displayName ?? t('sms.unnamedBather');
    return (
      <View
        accessible
        testID="leaderboard-row"
        style={[layout.row, styles.row, isCurrentUser && styles.highlighted]}>
        <Text variant="label" color="textMuted" style={styles.rank}>
          {rank}
        </Text>
        <Text variant="label" style={layout.fill}>
          {isCurrentUser ? t('groups.you', {name}) : name}
        </Text>
        <Text variant="heading">{member[metric] ?? MISSING_VALUE}</Text>
      </View>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  row: {
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  highlighted: {backgroundColor: colors.accentSurface},
  rank: {minWidth: 28},
}));
