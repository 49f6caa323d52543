import { StyleSheet } from 'react-native';
import { getCountryFlag } from '../../data';
import { Text } from '../ui';

/** Decorative: the country's name always stands beside it. */
export function CountryFlag({ countryCode }: { countryCode: string }) {
  return (
    <Text aria-hidden style={styles.flag}>
      {getCountryFlag(countryCode)}
    </Text>
  );
}

const styles = StyleSheet.create({
  flag: { fontSize: 26, lineHeight: 32 },
});
