import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { TONES, useTheme, type Tone } from '../../../theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 44 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.28,
          backgroundColor: colors[background],
        },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.45)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
