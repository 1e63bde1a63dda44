import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {layout, spacing} from '../../stylesheets';
import {IconButton} from '../common/Button';
import {Input} from '../common/forms/Input';
import {Icon} from '../common/Icon';

export function SearchField({
  text,
  onChangeText,
}: {
  text: string;
  onChangeText(text: string): void;
}) {
  const {t} = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={t('picker.search')}
      placeholder={t('picker.search')}
      autoCapitalize="none"
      returnKeyType="search"
      value={text}
      onChangeText={onChangeText}
      frameStyle={layout.fill}
      leading={<Icon icon={Search} color="textMuted" size={20} />}
      trailing={
        text !== '' && (
          <IconButton
            icon={X}
            color="textMuted"
            label={t('picker.clearSearch')}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {marginRight: -spacing.md, marginVertical: -1},
});
