import { useTranslation } from 'react-i18next';

/** Returns a function that gives a group's name, or a placeholder if a moderator cleared it. */
export function useGroupName() {
  const { t } = useTranslation('groups');
  return (group: { name: string }): string => group.name || t('unnamed');
}
