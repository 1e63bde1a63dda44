import {useTranslation} from 'react-i18next';
import {getSeason, type DipHistory, type Season} from '../../models';
import {useFormatter} from '../../services/hooks/formatter';
import {Chip, ChipRow} from '../common/Chip';

interface SeasonSelectorProps {
  history: DipHistory;
  todayIndex: number;
  /** Null selects all dips. */
  selectedSeason: Season | null;
  onSelect(season: Season | null): void;
}

export function SeasonSelector({
  history,
  todayIndex,
  selectedSeason,
  onSelect,
}: SeasonSelectorProps) {
  const {t} = useTranslation();
  const {formatSeason} = useFormatter();
  const currentSeasonId = getSeason(todayIndex).id;
  if (
    !selectedSeason &&
    history.seasons.every(({season}) => season.id === currentSeasonId)
  ) {
    return null;
  }
  return (
    <ChipRow>
      <Chip
        role="radio"
        label={t('log.allDips')}
        isSelected={!selectedSeason}
        onPress={() => onSelect(null)}
      />
      {history.seasons.map(({season}) => (
        <Chip
          key={season.id}
          role="radio"
          label={formatSeason(season)}
          isSelected={season.id === selectedSeason?.id}
          onPress={() => onSelect(season)}
        />
      ))}
    </ChipRow>
  );
}
