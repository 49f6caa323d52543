import { MemberText } from '../../ui';
import { useBubblePalette } from './bubblePalette';

interface BubbleTextProps {
  body: string;
  isPollQuestion: boolean;
  onLongPress: () => void;
}

export function BubbleText({
  body,
  isPollQuestion,
  onLongPress,
}: BubbleTextProps) {
  const palette = useBubblePalette();
  return body === '' ? null : (
    <MemberText
      hasLinks
      variant={isPollQuestion ? 'bodyStrong' : 'body'}
      color={palette.text}
      onLinkLongPress={onLongPress}
    >
      {body}
    </MemberText>
  );
}
