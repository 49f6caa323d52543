import { MemberText } from '../../ui';
import { useBubblePalette } from './bubblePalette';

interface BubbleTextProps {
  body: string;
  isPollQuestion: boolean;
}

export function BubbleText({ body, isPollQuestion }: BubbleTextProps) {
  const palette = useBubblePalette();
  return body === '' ? null : (
    <MemberText
      hasLinks
      variant={isPollQuestion ? 'bodyStrong' : 'body'}
      color={palette.text}
    >
      {body}
    </MemberText>
  );
}
