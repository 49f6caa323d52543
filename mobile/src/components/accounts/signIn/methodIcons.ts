import type { SignInMethod } from '@homefolk/contract/rules/signIn';
import type { LucideIcon } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';

export const METHOD_ICONS: Record<SignInMethod, LucideIcon> = {
  email: Mail,
  phone: Smartphone,
  apple: KeyRound,
  google: KeyRound,
};
