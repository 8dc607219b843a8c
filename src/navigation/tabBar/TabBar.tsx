import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable, Typography } from '../../components';
import { MAX_REGULAR_FONT_SCALE } from '../../hooks/useHasLargeText';
import { spacing } from '../../themes';
import type { TabParams } from '../routes';
import { AttendanceButton } from './AttendanceButton';
import { NOTCH_WIDTH, TabBarBackground } from './TabBarBackground';

const TAB_HEIGHT = 58;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const height = TAB_HEIGHT + Math.max(insets.bottom, spacing.sm);

  function getTabProps(routeName: keyof TabParams) {
    return {
      isSelected: state.routeNames[state.index] === routeName,
      onPress: () => navigation.navigate(routeName),
    };
  }

  return (
    <View style={{ height }}>
      <TabBarBackground height={height} />
      <View role="tablist" style={styles.tabs}>
        <Tab
          icon={House}
          label={t('attendance.tabs.home')}
          {...getTabProps('Home')}
        />
        <Tab
          icon={CalendarDays}
          label={t('attendance.myDays.title')}
          {...getTabProps('MyDays')}
        />
      </View>
      <AttendanceButton />
    </View>
  );
}

interface TabProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function Tab({ icon, label, isSelected, onPress }: TabProps) {
  const color = isSelected ? 'success' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={icon} size={24} color={color} />
      <Typography
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_REGULAR_FONT_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tabs: { height: TAB_HEIGHT, flexDirection: 'row', gap: NOTCH_WIDTH },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.sm,
  },
});
