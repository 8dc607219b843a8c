import { useDisclosure } from '../../hooks/useDisclosure';
import { useOpenAttendance } from '../../services/attendance/attendanceHooks';
import { SignOffSheet } from '../attendance/SignOffSheet';

/** Render `signOffSheet` unconditionally: it is still closing when the attendance has ended. */
export function useSignOffSheet() {
  const openAttendance = useOpenAttendance();
  const { isOpen, open, close } = useDisclosure();
  return {
    openSignOffSheet: open,
    signOffSheet: (
      <SignOffSheet
        attendance={isOpen ? openAttendance : null}
        onClose={close}
      />
    ),
  };
}
