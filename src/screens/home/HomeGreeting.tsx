import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Column,
  Icon,
  Row,
  Touchable,
  Typography,
} from '../../components';
import { useDevice } from '../../device';
import { useToday } from '../../hooks/useToday';
import { useStackNavigation } from '../../navigation/routes';
import { useProfile } from '../../services/profile/profileHooks';
import { createThemedStyles, radii, sizes } from '../../themes';
import { formatDate } from '../../utils/time';

export function HomeGreeting() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { fullName } = useProfile();
  const today = useToday(useDevice().locale.getTimeZone());
  const [firstName = fullName] = fullName.split(' ');
  return (
    <Row gap="md">
      <Column fills>
        <Typography variant="secondary" color="textSecondary">
          {formatDate(today, 'weekdayDayMonth')}
        </Typography>
        <Typography role="heading" variant="title" numberOfLines={1}>
          {t('home.greeting', { name: firstName })}
        </Typography>
      </Column>
      <Touchable
        aria-label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
        style={styles.button}
      >
        <Avatar name={fullName} tone="success" />
        <View style={styles.gear}>
          <Icon icon={Settings} size={12} color="background" />
        </View>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget },
  gear: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 4,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));
