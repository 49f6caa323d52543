import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { RowContent } from '../forms/RowContent';
import { Sheet } from './Sheet';
import { useSheetLayer } from './SheetProvider';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export interface ActionSheetProps {
  title?: string;
  /** Content above the rows, such as a row of reactions. */
  renderHeader?: (close: () => void) => ReactNode;
  actions: readonly SheetAction[];
}

export function ActionSheet({
  title,
  renderHeader,
  actions,
}: ActionSheetProps) {
  const { t } = useTranslation();
  const { close } = useSheetLayer();
  const orderedActions = [
    ...actions.filter(action => !action.isDestructive),
    ...actions.filter(action => action.isDestructive),
  ];

  return (
    <Sheet
      title={title}
      footer={
        !title && (
          <Button label={t('cancel')} variant="secondary" onPress={close} />
        )
      }
    >
      {renderHeader?.(close)}
      <View>
        {orderedActions.map(action => (
          <Touchable
            key={action.label}
            disabled={action.isDisabled}
            onPress={() => {
              close();
              action.onPress();
            }}
          >
            <RowContent
              title={action.label}
              subtitle={action.description}
              icon={action.icon}
              tone={action.isDestructive ? 'alert' : 'brand'}
            />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
