import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { preferencesChanged } from '../../redux/preferencesSlice';
import { useStoreSelector } from '../../redux/store';
import { useSession } from '../session/SessionContext';
import { useStoredValue } from '../storage/useStoredValue';
import { getDefaultUnitSystem, type UnitSystem } from './lengths';
import { getScalesKey } from './storageKeys';
import type { ViewerPage } from './useViewerPage';

/** In page units. On a shorter line, a small slip of a handle is a large error in the scale. */
const MIN_CALIBRATION_DISTANCE = 10;

/** Shows the measuring line for as long as the caller is mounted. */
export function useMeasureTool(
  { status, pageIndex, measurement, sendCommand }: ViewerPage,
  versionId: string,
) {
  const { cacheStore, device } = useSession();
  const dispatch = useDispatch();
  const scalesKey = getScalesKey(versionId);
  const scalesByPageIndex = useStoredValue(cacheStore, scalesKey);
  const unitSystem =
    useStoreSelector(state => state.preferences.unitSystem) ??
    getDefaultUnitSystem(device.locale.getRegion());

  useEffect(() => {
    if (status === 'rendered') {
      sendCommand({
        type: 'measure',
        settings: { scalesByPageIndex, unitSystem },
      });
    }
  }, [status, scalesByPageIndex, unitSystem, sendCommand]);

  useEffect(
    () => () => sendCommand({ type: 'measure', settings: null }),
    [sendCommand],
  );

  return {
    unitSystem,
    isCalibrated: pageIndex in scalesByPageIndex,
    isLineTooShort:
      measurement !== null && measurement.distance < MIN_CALIBRATION_DISTANCE,
    setUnitSystem(newUnitSystem: UnitSystem) {
      dispatch(preferencesChanged({ unitSystem: newUnitSystem }));
    },
    /** Stores the scale at which the line, where it now lies, is `lengthMm` long. */
    calibratePage(lengthMm: number) {
      if (measurement) {
        cacheStore.update(scalesKey, scales => ({
          ...scales,
          [measurement.pageIndex]: lengthMm / measurement.distance,
        }));
      }
    },
  };
}
