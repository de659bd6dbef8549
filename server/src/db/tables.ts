import type {
  AttachmentKind,
  Availability,
  CallLog,
  ChecklistField,
  EarningState,
  Flag,
  OrderKind,
  OrderState,
  Verification,
  VisitProgress,
} from '@home-nursing/domain';
import type { ColumnType, Generated, Kysely, Selectable } from 'kysely';

/** Read as an ISO 8601 string in UTC. */
type Time = ColumnType<string, Date | string, Date | string>;
type TimeOrNow = ColumnType<string, Date | string | undefined, Date | string>;
type TimeOrNull = ColumnType<string | null, Date | string | null | undefined, Date | string | null>;
/** Written as JSON text, since the driver would turn an array into PostgreSQL's own. */
type Json<Value> = ColumnType<Value, string, string>;

interface NursesTable {
  id: string;
  phone: string;
  name: Generated<string>;
  licenceNo: Generated<string>;
  photoId: string | null;
  verification: Generated<Verification>;
  radiusKm: Generated<number>;
  acceptingNow: Generated<boolean>;
  homeLat: number | null;
  homeLng: number | null;
  itemIds: Generated<string[]>;
  openMinutes: Generated<string>;
  closedDates: Generated<string[]>;
  createdAt: TimeOrNow;
}

interface ServiceItemsTable {
  id: string;
  position: number;
  name: string;
  kind: OrderKind;
  templateId: string | null;
  termsId: string;
  basePriceCents: number;
  durationMin: number;
}

interface OrdersTable {
  id: string;
  reference: string | null;
  itemId: string;
  itemName: string;
  termsId: string;
  kind: OrderKind;
  requestedAt: Time;
  weekMinute: number;
  chinaDate: string;
  durationMin: number;
  feeCents: number;
  district: string;
  lat: number | null;
  lng: number | null;
  patientName: string;
  patientPhone: string;
  address: string;
  notes: string;
  state: Generated<OrderState>;
  nurseId: string | null;
  acceptedAt: TimeOrNull;
  /** Set exactly when the order is completed or cancelled. */
  endedAt: TimeOrNull;
  cancelReason: string | null;
  cancelledBy: 'nurse' | 'operator' | null;
  /** The nurse's time that a visit holds. Null once it holds none. */
  held: string | null;
  /** Null until she first records something. */
  progress: ColumnType<VisitProgress | null, string | undefined, string>;
  flags: Generated<Flag[]>;
  revision: Generated<number>;
  createdAt: TimeOrNow;
}

export type EntryType = 'step' | 'cancel' | 'incident' | 'route' | 'attachment' | 'removal';

/** Whatever a nurse's phone sent about an order. Entries are only ever added. */
interface RecordEntriesTable {
  nurseId: string;
  type: EntryType;
  id: string;
  orderId: string;
  sequence: number;
  digest: string;
  body: Json<unknown>;
}

interface AttachmentsTable {
  nurseId: string;
  id: string;
  orderId: string;
  kind: AttachmentKind;
  contentType: string;
  bytes: Uint8Array;
}

interface MessagesTable {
  orderId: string;
  id: string;
  sequence: Generated<number>;
  sender: 'nurse' | 'patient';
  text: string | null;
  attachmentId: string | null;
  sentAt: TimeOrNow;
  readAt: TimeOrNull;
}

interface CallsTable {
  id: string;
  orderId: string;
  channel: CallLog['channel'];
  startedAt: TimeOrNow;
  answeredAt: TimeOrNull;
  connectedAt: TimeOrNull;
  endedAt: TimeOrNull;
  outcome: CallLog['outcome'];
}

interface EarningsTable {
  id: string;
  nurseId: string;
  orderId: string;
  itemName: string;
  amountCents: number;
  state: Generated<EarningState>;
  createdAt: TimeOrNow;
}

export interface Tables {
  nurses: NursesTable;
  availabilities: { nurseId: string; saved: Json<Availability> };
  nursePhotos: { nurseId: string; bytes: Uint8Array };
  signInCodes: { phone: string; codeHash: string; tries: Generated<number>; expiresAt: Time };
  sessions: { tokenHash: string; nurseId: string; expiresAt: Time };
  allowances: { key: string; spent: number; resetsAt: Time };
  serviceTerms: { id: string; description: string; checklist: Json<ChecklistField[]> };
  serviceItems: ServiceItemsTable;
  orders: OrdersTable;
  matches: { orderId: string; nurseId: string; distanceKm: number | null; pushedAt: TimeOrNow };
  passes: { nurseId: string; orderId: string };
  patientLinks: { secretHash: string; orderId: string };
  recordEntries: RecordEntriesTable;
  attachments: AttachmentsTable;
  consultations: { id: string; startedAt: TimeOrNull; summary: string | null };
  messages: MessagesTable;
  calls: CallsTable;
  earnings: EarningsTable;
  earningMonths: { nurseId: string; month: string; amountCents: number };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type RowOf<Table extends keyof Tables> = Selectable<Tables[Table]>;
