import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ContactKind } from '../services/auth/contacts';
import type { DocumentCategory } from '../services/documents/documentKinds';
import type { DocumentReference } from '../services/viewer/useViewedDocument';

export type TabParams = {
  Home: undefined;
  MyDays: undefined;
};

type SiteParams = { siteId: string };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  // Accounts
  LogIn: undefined;
  LogInCode: { contact: string };
  ProfileLoading: undefined;
  ProfileSetup: undefined;
  VerificationOffer: { contact: string };
  Settings: undefined;
  EditProfile: undefined;
  ChangeContact: { kind: ContactKind };
  ContactCode: { contact: string; returnRoute?: 'Settings' };
  Privacy: undefined;
  DeleteAccount: undefined;
  DeleteAccountCode: { contact: string };

  // Sites
  EnterSiteCode: { code: string } | undefined;
  NewSite: undefined;
  SiteDetail: SiteParams;
  SiteEditor: SiteParams;
  SiteCode: SiteParams;
  ReportAddress: SiteParams;
  Notices: SiteParams;
  NoticeEditor: SiteParams & { noticeId?: string };
  StarterRules: SiteParams;

  // Induction
  Induction: SiteParams;
  SiteUpdates: SiteParams;
  ChangedNotices: SiteParams;
  RequiredLicence: SiteParams & { licenceType: string };
  SavedCards: undefined;
  CardEditor: { licenceType: string | null };
  NewLicence: undefined;

  // Reports and people
  InductionReports: SiteParams;
  InductionDetail: SiteParams & { inductionId: string };
  EvidencePhoto: { mediaId: string; title: string; subtitle: string };
  People: SiteParams;
  Member: SiteParams & { userId: string };

  // A worker's attendance
  SignIn: SiteParams | undefined;
  AttendanceDetail: { attendanceId: string };
  AttendanceCorrection: { attendanceId: string };
  UnsentItems: undefined;

  // The register
  Register: SiteParams & { tab?: 'board' | 'history' };
  AllSitesHistory: undefined;
  SignInAttendee: SiteParams;

  // Roll calls
  RollCall: SiteParams;
  RollCallDetail: SiteParams & { rollCallId: string };

  // Documents
  Plans: SiteParams;
  SafetyDocuments: SiteParams;
  DocumentManager: SiteParams & { category?: DocumentCategory };
  DocumentEditor: SiteParams & { documentId: string };

  // The viewer shows the current version unless it is given `versionId`.
  DocumentViewer: DocumentReference;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
