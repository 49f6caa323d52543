import { useTranslation } from 'react-i18next';
import { BackgroundFields } from '../../components/accounts/profileForm/BackgroundFields';
import { BioField } from '../../components/accounts/profileForm/BioField';
import { HomeFields } from '../../components/accounts/profileForm/HomeFields';
import { InterestFields } from '../../components/accounts/profileForm/InterestFields';
import { PersonFields } from '../../components/accounts/profileForm/PersonFields';
import { PhotoField } from '../../components/accounts/profileForm/PhotoField';
import { useProfileEditor } from '../../components/accounts/profileForm/useProfileEditor';
import { Button, Header, Notice, Screen } from '../../components/ui';

export function EditProfileScreen() {
  const { t } = useTranslation(['accounts', 'common']);
  const { fields, photoUploads, isBusy, updatePhotos, saveProfile } =
    useProfileEditor();

  return (
    <Screen
      isScrollable
      header={<Header title={t('editProfile.title')} />}
      footer={
        <Button
          label={t('common:save')}
          isLoading={isBusy}
          onPress={saveProfile}
        />
      }
    >
      <PhotoField
        photos={fields.form.photos}
        photoUploads={photoUploads}
        error={fields.errors.photos}
        onChange={updatePhotos}
      />
      <BioField {...fields} />
      <PersonFields {...fields} />
      <Notice message={t('editProfile.changeLimits')} />
      <HomeFields {...fields} />
      <InterestFields {...fields} />
      <BackgroundFields {...fields} />
    </Screen>
  );
}
