import { StyleSheet } from 'react-native';
import { Row } from '../layout/Row';
import { Button, type ButtonProps } from './Button';

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons side by side, or stacked if their labels do not fit. */
export function ButtonPair({ secondary, primary }: ButtonPairProps) {
  return (
    <Row canWrap>
      <Button variant="secondary" {...secondary} style={styles.button} />
      <Button {...primary} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });
