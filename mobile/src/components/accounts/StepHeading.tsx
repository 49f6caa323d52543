import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../ui';

interface StepHeadingProps {
  title: string;
  subtitle: string;
}

export function StepHeading({ title, subtitle }: StepHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text variant="mediumTitle" role="heading">
        {title}
      </Text>
      <Text color="inkSoft">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, marginBottom: spacing.md },
});
