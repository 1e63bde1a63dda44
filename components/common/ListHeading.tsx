import {StyleSheet, View} from 'react-native';
import {layout, spacing} from '../../stylesheets';
import {Caption, Heading} from './Text';

export function ListHeading({title, detail}: {title: string; detail?: string}) {
  return (
    <View style={[layout.row, styles.heading]}>
      <Heading variant="captionStrong" color="accent" style={layout.fill}>
        {title}
      </Heading>
      {detail !== undefined && <Caption>{detail}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.lg, paddingBottom: spacing.xs},
});
