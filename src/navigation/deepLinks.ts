import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../device';
import { siteLinkOpened, siteLinkReceived } from '../redux/siteLinkSlice';
import { useStoreSelector } from '../redux/store';
import { parseSiteLink } from '../services/sites/siteLinks';
import { useStackNavigation } from './routes';

/** Stores each site link. It sits outside the session, whose remount would replay the launch URL. */
export function SiteLinkListener() {
  const { links } = useDevice();
  const dispatch = useDispatch();
  useEffect(
    () =>
      links.subscribe(url => {
        const code = parseSiteLink(url);
        if (code) {
          dispatch(siteLinkReceived(code));
        }
      }),
    [links, dispatch],
  );
  return null;
}

/** Opens Enter site code for a stored link. */
export function useOpenSiteLink(): void {
  const navigation = useStackNavigation();
  const dispatch = useDispatch();
  const code = useStoreSelector(state => state.siteLink.code);
  useEffect(() => {
    if (code) {
      navigation.navigate('EnterSiteCode', { code });
      dispatch(siteLinkOpened());
    }
  }, [code, navigation, dispatch]);
}
