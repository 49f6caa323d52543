import type { Group } from '@homefolk/contract';
import {
  GROUP_DESCRIPTION_LIMITS,
  GROUP_NAME_LIMITS,
} from '@homefolk/contract/rules/groups';
import {
  getTextLengthError,
  type TextLimits,
} from '@homefolk/contract/rules/text';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, Row, SettingsCard, SwitchRow, TextField } from '../ui';
import { GroupAvatar } from './GroupAvatar';
import type { GroupPhotoField } from './useGroupPhoto';

export type GroupFormValues = Pick<Group, 'name' | 'description' | 'listed'>;

interface GroupFieldsProps {
  values: GroupFormValues;
  photoField: GroupPhotoField;
  onChange: (changes: Partial<GroupFormValues>) => void;
}

export function isGroupFormValid({
  name,
  description,
}: GroupFormValues): boolean {
  return (
    !getTextLengthError(name, GROUP_NAME_LIMITS) &&
    !getTextLengthError(description, GROUP_DESCRIPTION_LIMITS)
  );
}

export function GroupFields({
  values,
  photoField,
  onChange,
}: GroupFieldsProps) {
  const { t } = useTranslation(['groups', 'connections', 'common']);
  const { photo, isUploading, choosePhoto, clearPhoto } = photoField;

  function getLimitProps(value: string, limits: TextLimits) {
    const isTooLong = getTextLengthError(value, limits) === 'too_long';
    return {
      value,
      maxCharacters: limits.max,
      error: isTooLong ? t('connections:tooLong', { max: limits.max }) : null,
    };
  }

  return (
    <>
      <View style={styles.photo}>
        <GroupAvatar group={{ name: '', photo }} size={88} />
        <Row canWrap>
          <Button
            label={photo ? t('form.changePhoto') : t('form.addPhoto')}
            icon={Camera}
            variant="plain"
            size="small"
            isLoading={isUploading}
            onPress={choosePhoto}
          />
          {photo && (
            <Button
              label={t('common:remove')}
              variant="plain"
              size="small"
              onPress={clearPhoto}
            />
          )}
        </Row>
      </View>
      <TextField
        {...getLimitProps(values.name, GROUP_NAME_LIMITS)}
        label={t('form.name')}
        onChangeText={name => onChange({ name })}
      />
      <TextField
        {...getLimitProps(values.description, GROUP_DESCRIPTION_LIMITS)}
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        multiline
        onChangeText={description => onChange({ description })}
      />
      <SettingsCard>
        <SwitchRow
          title={t('openGroup')}
          subtitle={t('form.listedHint')}
          isOn={values.listed}
          onChange={listed => onChange({ listed })}
        />
      </SettingsCard>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center', gap: spacing.xs },
});
