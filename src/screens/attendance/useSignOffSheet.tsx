import { useState } from 'react';
import { useOpenAttendance } from '../../services/attendance/attendanceHooks';
import type { Attendance } from '../../services/attendance/attendanceQueries';
import { SignOffSheet } from './SignOffSheet';

/** Render `signOffSheet` unconditionally: it is still closing when the attendance has ended. */
export function useSignOffSheet() {
  const openAttendance = useOpenAttendance();
  const [attendance, setAttendance] = useState<Attendance | null>(null);
  return {
    openSignOffSheet: () => setAttendance(openAttendance),
    signOffSheet: (
      <SignOffSheet
        attendance={attendance}
        onClose={() => setAttendance(null)}
      />
    ),
  };
}
