import type { Meetup } from '@homefolk/contract';

interface PostText {
  text: string;
  meetup: Pick<Meetup, 'title' | 'place'> | null;
}

/** Everything that the author wrote, for moderation. It includes a meetup's place. */
export function getFullText({ text, meetup }: PostText): string {
  return [meetup?.title, meetup?.place, text].filter(Boolean).join('\n');
}
