import type { FilterPrefs } from '@homefolk/contract';
import {
  countAdvancedFilters,
  DEFAULT_FILTERS,
} from '@homefolk/contract/rules/filters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../queries';
import { useUpdateFilters } from '../../queries/discovery/useFilters';
import { Button, Row, Sheet, useSheetDiscardGuard, useToast } from '../ui';
import {
  AdvancedFilterFields,
  LockedAdvancedFilters,
} from './AdvancedFilterFields';
import { BasicFilterFields } from './BasicFilterFields';
import {
  listInvalidFields,
  toFilterForm,
  toFilterPrefs,
  type FilterFieldsProps,
} from './filterForm';

interface FilterSheetProps {
  savedFilters: FilterPrefs;
  onUpgrade: () => void;
  onClose: () => void;
}

export function FilterSheet({
  savedFilters,
  onUpgrade,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation(['discovery', 'errors']);
  const { isPremium } = useMe();
  const { showToast, showError } = useToast();
  const update = useUpdateFilters(showError);
  const savedForm = toFilterForm(savedFilters);
  const [form, setForm] = useState(savedForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const invalidFields = listInvalidFields(form);
  const hasChanges = JSON.stringify(form) !== JSON.stringify(savedForm);
  const requestClose = useSheetDiscardGuard(hasChanges);

  function saveFilters(onSaved: () => void) {
    setHasSubmitted(true);
    if (invalidFields.length > 0) {
      showToast(t('errors:invalid_input'), { kind: 'error' });
    } else if (hasChanges) {
      const { advanced, ...basicFilters } = toFilterPrefs(form);
      const body = isPremium ? { ...basicFilters, advanced } : basicFilters;
      update.mutate({ body }, { onSuccess: () => onSaved() });
    } else {
      onSaved();
    }
  }

  function openUpgrade() {
    onClose();
    onUpgrade();
  }

  const fieldProps: FilterFieldsProps = {
    form,
    invalidFields: hasSubmitted ? invalidFields : [],
    onChange: changes => setForm(current => ({ ...current, ...changes })),
  };

  return (
    <Sheet
      title={t('filters.title')}
      onRequestClose={requestClose}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t('filters.reset')}
            onPress={() => setForm(toFilterForm(DEFAULT_FILTERS))}
          />
          <View style={styles.submit}>
            <Button
              label={t('filters.apply')}
              isLoading={update.isPending}
              onPress={() => saveFilters(onClose)}
            />
          </View>
        </Row>
      }
    >
      <BasicFilterFields {...fieldProps} />
      {isPremium ? (
        <AdvancedFilterFields {...fieldProps} />
      ) : (
        <LockedAdvancedFilters
          hasSavedValues={countAdvancedFilters(savedFilters.advanced) > 0}
          onPress={() => saveFilters(openUpgrade)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  submit: { flex: 1 },
});
