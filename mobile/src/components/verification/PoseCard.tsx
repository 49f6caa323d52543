import type { PoseCode } from '@homefolk/contract/rules/verification';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../ui';
import { PoseDrawing } from './PoseDrawing';

export function PoseCard({
  poseCode,
  label,
}: {
  poseCode: PoseCode;
  label: string;
}) {
  const { t } = useTranslation('verification');
  return (
    <Card style={styles.card}>
      <PoseDrawing poseCode={poseCode} size={96} />
      <View style={styles.text}>
        <Text variant="secondary">{label}</Text>
        <Text variant="heading">{t(`poses.${poseCode}`)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
