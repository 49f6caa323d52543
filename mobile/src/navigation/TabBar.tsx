import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { TabActions } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components/ui';
import { sizes, spacing, useTheme } from '../theme';
import { TABS, type Tab } from './tabs';

function useNoBadge() {
  return 0;
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  routeKey: string | undefined;
  navigation: BottomTabBarProps['navigation'];
}

function TabButtonContent({
  tab,
  isSelected,
  routeKey,
  navigation,
}: TabButtonProps) {
  const { t } = useTranslation('shell');
  const { useBadgeCount = useNoBadge } = tab;
  const badgeCount = useBadgeCount();
  const label = t(tab.labelKey);
  const color = isSelected ? 'brand' : 'inkSoft';

  function selectTab() {
    // The selected tab's stack returns to its first screen on this event.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    if (!isSelected) {
      navigation.dispatch(TabActions.jumpTo(tab.name));
    }
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? t('tabWithBadge', { label, value: badgeCount }) : label
      }
      onPress={selectTab}
      style={styles.tab}
    >
      <View>
        <Icon icon={tab.icon} size={22} color={color} />
        <View style={styles.badgeSlot}>
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text
        variant="tabLabel"
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

const TabButton = memo(TabButtonContent);

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      testID="tab-bar"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.card,
          borderTopColor: colors.line,
        },
      ]}
    >
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          routeKey={state.routes[index]?.key}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  badgeSlot: {
    position: 'absolute',
    top: -5,
    start: 14,
    width: sizes.touchTarget,
    alignItems: 'flex-start',
  },
});
