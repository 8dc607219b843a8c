import * as yup from 'yup';
import { i18n } from '../../i18n';
import { toCalendarDate, toIsoString } from '../../utils/time';
import { limits } from '../api/limits.generated';
import type { Schemas } from '../api/types';
import { buildTextSchema } from '../forms/textSchema';
import type { Attendance } from './attendanceQueries';
import { combineDateAndTime, toWallClockTime } from './attendanceTimes';

export const noteSchema = yup.object({
  note: buildTextSchema(limits.reasonLength).required(
    i18n.t('attendance.correction.noteRequired'),
  ),
});

/** The server checks the times against each other and the present, and names the field at fault. */
const dateTimeSchema = yup.object({
  date: yup.string().required(),
  time: yup.string().nullable().defined(),
});

export const correctionSchema = noteSchema.shape({
  arrivedAt: dateTimeSchema,
  departedAt: dateTimeSchema,
  reason: buildTextSchema(limits.reasonLength).required(
    i18n.t('attendance.correction.reasonRequired'),
  ),
});

export type CorrectionValues = yup.InferType<typeof correctionSchema>;

type DateTimeValue = CorrectionValues['arrivedAt'];

export function buildCorrectionValues({
  arrivedAt,
  departedAt,
  reason,
  timeZone,
}: Attendance): CorrectionValues {
  return {
    arrivedAt: {
      date: toCalendarDate(arrivedAt, timeZone),
      time: toWallClockTime(arrivedAt, timeZone),
    },
    departedAt: {
      date: toCalendarDate(departedAt ?? arrivedAt, timeZone),
      time: departedAt && toWallClockTime(departedAt, timeZone),
    },
    reason,
    note: '',
  };
}

/** Leaves an unedited field undefined, so that it keeps its seconds and any concurrent change. */
export function getCorrectionChanges(
  values: CorrectionValues,
  initialValues: CorrectionValues,
  timeZone: string,
): Omit<Schemas['CorrectAttendanceRequest'], 'id' | 'note'> {
  function getChangedInstant(
    { date, time }: DateTimeValue,
    initial: DateTimeValue,
  ) {
    const isChanged = date !== initial.date || time !== initial.time;
    return isChanged && time
      ? toIsoString(combineDateAndTime(date, time, timeZone))
      : undefined;
  }
  return {
    arrivedAt: getChangedInstant(values.arrivedAt, initialValues.arrivedAt),
    departedAt: getChangedInstant(values.departedAt, initialValues.departedAt),
    reason: values.reason === initialValues.reason ? undefined : values.reason,
  };
}
