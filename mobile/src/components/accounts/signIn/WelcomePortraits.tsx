import { Image, StyleSheet, View } from 'react-native';
import bun from '../../../assets/portraits/bun2.png';
import hijab from '../../../assets/portraits/hijab.png';
import longAfro from '../../../assets/portraits/longAfro.png';
import longCurly from '../../../assets/portraits/longCurly.png';
import twists from '../../../assets/portraits/twists.png';
import { radii } from '../../../theme';

/** Positions and diameters are in points, on a canvas of this size. */
const CANVAS = { width: 320, height: 220 };
const PORTRAITS = [
  { source: longAfro, start: 100, top: 38, diameter: 122 },
  { source: bun, start: 0, top: 0, diameter: 84 },
  { source: longCurly, start: 240, top: 10, diameter: 76 },
  { source: twists, start: 20, top: 140, diameter: 72 },
  { source: hijab, start: 226, top: 130, diameter: 88 },
];

export function WelcomePortraits({ maxWidth }: { maxWidth: number }) {
  const width = Math.min(maxWidth, CANVAS.width);
  const scale = width / CANVAS.width;
  return (
    <View aria-hidden style={{ width, height: CANVAS.height * scale }}>
      {PORTRAITS.map(({ source, start, top, diameter }, index) => (
        <Image
          key={index}
          source={source}
          style={[
            styles.portrait,
            {
              start: start * scale,
              top: top * scale,
              width: diameter * scale,
              height: diameter * scale,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: { position: 'absolute', borderRadius: radii.pill },
});
