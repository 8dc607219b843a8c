import type { LucideIcon } from 'lucide-react-native';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Touchable, Typography } from '../../../components';
import {
  listAvailableTools,
  type ToolName,
} from '../../../services/viewer/versions';
import { sizes, spacing } from '../../../themes';
import { useViewer } from '../ViewerContext';

const iconsByTool: Record<ToolName, LucideIcon> = {
  pages: LayoutGrid,
  find: Search,
  measure: Ruler,
  compare: Layers,
  rotate: RotateCw,
};

const TOGGLED_TOOLS: ToolName[] = ['measure', 'compare'];

interface ToolbarProps {
  activeToolName: ToolName | undefined;
  isVertical: boolean;
  isDisabled: boolean;
  onSelect(name: ToolName): void;
}

export function Toolbar({
  activeToolName,
  isVertical,
  isDisabled,
  onSelect,
}: ToolbarProps) {
  const { t } = useTranslation();
  const { document, version, versions } = useViewer();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    <View
      style={[
        isVertical ? styles.vertical : styles.horizontal,
        { paddingBottom },
      ]}
    >
      {listAvailableTools(document.category, version, versions).map(name => {
        const isActive = name === activeToolName;
        const isToggle = TOGGLED_TOOLS.includes(name);
        const color = isActive ? 'success' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role={isToggle ? 'switch' : 'button'}
            aria-checked={isToggle ? isActive : undefined}
            disabled={isDisabled}
            onPress={() => onSelect(name)}
            style={styles.tool}
          >
            <Icon icon={iconsByTool[name]} size={22} color={color} />
            <Typography
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {t(`viewer.tools.${name}`)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', paddingTop: spacing.sm },
  vertical: { width: 80 },
  tool: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
