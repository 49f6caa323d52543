import { countCharacters } from '@homefolk/contract/rules/text';
import { useTranslation } from 'react-i18next';
import { Text } from '../text/Text';

interface CharacterCounterProps {
  text: string;
  max: number;
}

export function CharacterCounter({ text, max }: CharacterCounterProps) {
  const { t } = useTranslation();
  const current = countCharacters(text);
  return (
    <Text
      variant="secondary"
      color={current > max ? 'alert' : 'inkSoft'}
      align="end"
      direction="ltr"
    >
      {t('characterCount', { current, max })}
    </Text>
  );
}
