import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {layout, lightColors, spacing} from '../../stylesheets';
import {Heading, Text} from '../common/Text';

interface BrandScreenProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  text: string;
  actions: ReactNode;
}

export function BrandScreen({
  illustration,
  title,
  text,
  actions,
  children,
}: BrandScreenProps) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={[layout.centered, layout.stack, styles.introduction]}>
          {illustration}
          <Heading variant="display" color="onBrand" isCentered>
            {title}
          </Heading>
          <Text color="onBrand" isCentered>
            {text}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View style={[layout.section, layout.stack]}>{actions}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: lightColors.brand},
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  introduction: {flexGrow: 1},
});
