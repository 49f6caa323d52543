import { POST_TOPICS, type PostTopic } from '@homefolk/contract/rules/feed';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Briefcase from 'lucide-react-native/icons/briefcase';
import FileText from 'lucide-react-native/icons/file-text';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';
import { Chip } from '../ui';

export const ICONS_BY_TOPIC: Record<PostTopic, LucideIcon> = {
  housing: House,
  work: Briefcase,
  papers: FileText,
  health: HeartPulse,
  family: Baby,
  food: Utensils,
};

interface TopicChipsProps {
  value: PostTopic | undefined;
  onChange: (topic: PostTopic | undefined) => void;
}

/** Chips for a ChipGroup, of which at most one is selected. */
export function TopicChips({ value, onChange }: TopicChipsProps) {
  const { t } = useTranslation('feed');
  return POST_TOPICS.map(topic => (
    <Chip
      key={topic}
      label={t(`topics.${topic}`)}
      icon={ICONS_BY_TOPIC[topic]}
      isSelected={topic === value}
      onPress={() => onChange(topic === value ? undefined : topic)}
    />
  ));
}
