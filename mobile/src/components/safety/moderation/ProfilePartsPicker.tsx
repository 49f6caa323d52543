import type { MediaRef, ProfileParts } from '@homefolk/contract';
import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../../theme';
import { Picture } from '../../media';
import { ChoiceRow, Text } from '../../ui';

interface ProfilePartsPickerProps {
  photos: MediaRef[];
  value: ProfileParts;
  onChange: (value: ProfileParts) => void;
}

export function ProfilePartsPicker({
  photos,
  value,
  onChange,
}: ProfilePartsPickerProps) {
  const { t } = useTranslation(['safety', 'media']);

  function togglePhoto(key: string) {
    const photoKeys = value.photoKeys.includes(key)
      ? value.photoKeys.filter(pickedKey => pickedKey !== key)
      : [...value.photoKeys, key];
    onChange({ ...value, photoKeys });
  }

  return (
    <View role="group" aria-label={t('penalty.parts')}>
      <Text variant="label" style={styles.label}>
        {t('penalty.parts')}
      </Text>
      {photos.map((photo, index) => (
        <ChoiceRow
          key={photo.key}
          role="checkbox"
          title={t('media:photoOf', {
            position: index + 1,
            total: photos.length,
          })}
          leading={
            <Picture
              media={photo}
              size="thumbnail"
              aspectRatio={1}
              style={styles.photo}
            />
          }
          isSelected={value.photoKeys.includes(photo.key)}
          onPress={() => togglePhoto(photo.key)}
        />
      ))}
      <ChoiceRow
        role="checkbox"
        icon={Type}
        title={t('penalty.bio')}
        isSelected={value.bio}
        onPress={() => onChange({ ...value, bio: !value.bio })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs },
  photo: { width: sizes.touchTarget, borderRadius: radii.tile },
});
