import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import { limits } from '../../../services/api/limits.generated';
import { useOwnAttendance } from '../../../services/attendance/attendanceHooks';
import { isOpenAttendance } from '../../../services/attendance/attendanceTimes';
import { signInToSite } from '../../../services/attendance/attendanceWrites';
import { buildTextSchema } from '../../../services/forms/textSchema';
import { useProfile } from '../../../services/profile/profileHooks';
import { useSession } from '../../../services/session/SessionContext';
import type { Site } from '../../../services/sites/siteQueries';

const reasonSchema = buildTextSchema(limits.reasonLength);

interface ReasonInput {
  text: string;
  /** False for typed text even when it equals a preset, as it may on the way to a longer one. */
  isPreset: boolean;
}

export type SignInFormState = ReturnType<typeof useSignInForm>;

export function useSignInForm(site: Site) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const session = useSession();
  const profile = useProfile();
  const showToast = useShowToast();
  const records = useOwnAttendance();
  const [editedReason, setReason] = useState<ReasonInput | null>(null);
  // A ref, because a repeated activation can arrive before the next render.
  const isSubmitted = useRef(false);

  const lastReason =
    records.find(record => record.siteId === site.id)?.reason ?? '';
  const { text, isPreset } = editedReason ?? {
    text: lastReason,
    isPreset: true,
  };

  function submit() {
    if (isSubmitted.current) {
      return;
    }
    isSubmitted.current = true;
    signInToSite(session, { site, profile, reason: text.trim() });
    showToast(t('attendance.signIn.done', { site: site.name }));
    navigation.popTo('SiteDetail', { siteId: site.id });
  }

  return {
    reason: { text, isPreset: isPreset && site.reasonPresets.includes(text) },
    isReasonMissing: text.trim() === '',
    isReasonTooLong: !reasonSchema.isValidSync(text),
    /** A record that must be signed off first. The one that this form created is not. */
    conflictingAttendance: isSubmitted.current
      ? undefined
      : records.find(isOpenAttendance),
    setReason,
    submit,
  };
}
