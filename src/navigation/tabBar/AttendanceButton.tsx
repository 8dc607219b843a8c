import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Icon, Touchable, Typography } from '../../components';
import { useSignOffSheet } from '../../screens/attendance/useSignOffSheet';
import { useOpenAttendance } from '../../services/attendance/attendanceHooks';
import { useSignInSites } from '../../services/attendance/useSignInSites';
import { useSitesQuery } from '../../services/sites/siteHooks';
import { createThemedStyles, radii } from '../../themes';
import { useStackNavigation } from '../routes';
import { NOTCH_CENTER_Y } from './TabBarBackground';

const BUTTON_SIZE = 72;

/** The raised centre button: it signs off while the user is on site, and otherwise signs in. */
export function AttendanceButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const startSignIn = useStartSignIn();
  const openAttendance = useOpenAttendance();
  const { signOffSheet, openSignOffSheet } = useSignOffSheet();
  const action = openAttendance ? 'signOff' : 'signIn';
  const foreground = openAttendance ? 'background' : 'onPrimary';
  return (
    <>
      <Touchable
        aria-label={t(`attendance.tabs.${action}`)}
        onPress={openAttendance ? openSignOffSheet : startSignIn}
        style={[styles.button, styles[action]]}
      >
        <Icon
          icon={openAttendance ? LogOut : LogIn}
          size={24}
          color={foreground}
        />
        <Typography
          variant="captionStrong"
          color={foreground}
          maxFontSizeMultiplier={1.15}
        >
          {t(`attendance.${action}.title`)}
        </Typography>
      </Touchable>
      {signOffSheet}
    </>
  );
}

function useStartSignIn(): () => void {
  const navigation = useStackNavigation();
  const areSitesLoaded = useSitesQuery().data !== undefined;
  const { inductedSites, siteWithDraft } = useSignInSites();
  return () => {
    if (inductedSites.length > 0 || !areSitesLoaded) {
      navigation.navigate('SignIn');
    } else if (siteWithDraft) {
      navigation.navigate('Induction', { siteId: siteWithDraft.id });
    } else {
      navigation.navigate('EnterSiteCode');
    }
  };
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    top: NOTCH_CENTER_Y - BUTTON_SIZE / 2,
    alignSelf: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    boxShadow: '0 4px 10px rgba(0, 0, 0, 0.18)',
  },
  signIn: { backgroundColor: colors.primary },
  signOff: { backgroundColor: colors.text },
}));
