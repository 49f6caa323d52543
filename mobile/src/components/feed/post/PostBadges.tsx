import type { Post } from '@homefolk/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useTranslation } from 'react-i18next';
import { Row, StatusBadge } from '../../ui';
import { ICONS_BY_TOPIC } from '../TopicChips';

export function PostBadges({
  post: { isQuestion, helpfulComment, topic },
}: {
  post: Post;
}) {
  const { t } = useTranslation('feed');
  if (!isQuestion && !topic) {
    return null;
  }
  return (
    <Row canWrap>
      {helpfulComment && (
        <StatusBadge label={t('post.answered')} icon={CircleCheck} />
      )}
      {isQuestion && !helpfulComment && (
        <StatusBadge
          label={t('kinds.question')}
          tone="gold"
          icon={CircleQuestionMark}
        />
      )}
      {topic && (
        <StatusBadge
          label={t(`topics.${topic}`)}
          tone="neutral"
          icon={ICONS_BY_TOPIC[topic]}
        />
      )}
    </Row>
  );
}
