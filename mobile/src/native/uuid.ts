// Hermes has no crypto.getRandomValues, which uuid calls.
import 'react-native-get-random-values';
import { v4 as generateUuidV4 } from 'uuid';

export function generateUuid(): string {
  return generateUuidV4();
}
