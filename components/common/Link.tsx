import {StyleSheet} from 'react-native';
import {useServices} from '../../services/contexts/services-context';
import {Text} from './Text';
import {useErrorToast} from './Toast';
import {Touchable} from './Touchable';

export function useUrlOpener(): (url: string) => void {
  const {openUrl} = useServices();
  const showErrorToast = useErrorToast();
  return url => {
    openUrl(url).catch(showErrorToast);
  };
}

export function Link({label, url}: {label: string; url: string}) {
  const openUrl = useUrlOpener();
  return (
    <Touchable role="link" onPress={() => openUrl(url)} style={styles.link}>
      <Text variant="caption" color="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {justifyContent: 'center', flexShrink: 1},
  label: {textDecorationLine: 'underline'},
});
