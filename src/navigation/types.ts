import type { RuleTopic } from '@content/rules';
import type {
  Access,
  CareType,
  CustomerMotorcycleRef,
  Day,
  Invite,
  LinkClaim,
  PhotoReading,
} from '@guaya/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { OrderView } from '@screens/orders/orderViews';
import type { ReactNode } from 'react';

export type PickedCustomer = { customerId: string; motorcycleId?: string };

/**
 * Where to go once a customer has been found, scanned or registered. That
 * screen gets the `PickedCustomer` on top of these params.
 */
export interface NextScreen {
  screen: keyof Routes;
  params?: object;
}

type AccountsRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  CreateAccount: undefined;
};

type AdvisorRoutes = {
  /** `before` is the oldest message that the chat shows. */
  EarlierQuestions: { before: string };
};

export type AgendaParams = { view: 'inbox' | 'day' | 'week' };

type OneAppointment = { appointmentId: string };

type AppointmentsRoutes = {
  Appointment: OneAppointment & { isJustBooked?: boolean };
  BookAppointment: {
    workshopId: string;
    motorcycleId?: string;
    inquiryId?: string;
    start?: string;
  };
  CounterBooking: PickedCustomer & { start?: string };
  InquiryBooking: { inquiryId: string };
  Reschedule: OneAppointment;
  DeclineRequest: OneAppointment;
  CancelAppointment: OneAppointment;
  BlockHours: { day: Day };
  RemindCustomers: undefined;
};

/** The search that found nobody, and where it was leading. */
type Registering = { query?: string; next?: NextScreen };

type CustomersRoutes = {
  CustomerProfile: PickedCustomer;
  RegisterCustomer: Registering & { claim?: LinkClaim; reading?: PhotoReading };
  ScanForForm: undefined;
  EditCustomer: { customerId: string };
  /** The picked customer is the duplicate. */
  MergeCustomers: PickedCustomer & { keptId: string };
  CustomerMotorcycle: CustomerMotorcycleRef;
  AddCustomerMotorcycle: { customerId: string };
  EditCustomerMotorcycle: CustomerMotorcycleRef;
  /** The picked customer is the buyer. */
  TransferMotorcycle: PickedCustomer & { sold: CustomerMotorcycleRef };
  EnterLinkCode: Registering & Partial<PickedCustomer>;
  LinkedWorkshops: { motorcycleId: string };
  ShowLinkCode: { motorcycleId: string };
};

type DirectoryRoutes = {
  WorkshopListing: { workshopId: string; distance?: string };
};

type ImportsRoutes = {
  Import: undefined;
  ImportCustomers: undefined;
};

type InquiriesRoutes = {
  Inquiry: { inquiryId: string };
  NewInquiry: { workshopId: string };
  SavedReplies: undefined;
  SavedReply: { replyId: string };
  BlockedOwners: undefined;
};

type InventoryRoutes = {
  Inventory: { onlyLow?: boolean } | undefined;
  NewItem: undefined;
  EditItem: { itemId: string };
  Suppliers: undefined;
  NewSupplier: undefined;
  EditSupplier: { supplierId: string };
};

type MediaRoutes = {
  Branding: undefined;
  Signature: undefined;
};

type MotorcyclesRoutes = {
  Motorcycle: { motorcycleId: string };
  MotorcycleForm: { motorcycleId?: string };
  QuickMotorcycle: undefined;
  CareSetUp: { motorcycleId: string };
  Mileage: { motorcycleId: string };
  MileageCorrection: { motorcycleId: string; typedKm: string };
  CareIntervals: { motorcycleId: string };
  ServiceRecordForm: {
    motorcycleId: string;
    recordId?: string;
    type?: CareType;
  };
};

export type OrdersParams = { view: OrderView };

type OrdersRoutes = {
  Order: { orderId: string };
  EditOrder: { orderId: string };
  NewOrder: PickedCustomer & {
    appointmentId?: string;
    complaint?: string;
    isOilChange?: boolean;
  };
};

type OutboxRoutes = {
  Outbox: undefined;
};

type ProfileRoutes = {
  PrivacyNotice: undefined;
  OwnProfile: undefined;
  NewPassword: undefined;
  ChangeEmail: undefined;
  CloseAccount: undefined;
  CloseDeactivatedAccount: { email?: string };
};

type SafetyRoutes = {
  Emergency: undefined;
  Guides: undefined;
  RuleGuide: { topic: RuleTopic };
  AccidentGuide: undefined;
};

type SearchRoutes = {
  FindCustomer: { next: NextScreen; title?: string };
  ScanPlate: { next?: NextScreen };
  ScanTag: { next?: NextScreen };
  AssignTag: PickedCustomer & { nfcTagId: string; next?: NextScreen };
  MotorcycleTag: Required<PickedCustomer>;
};

type TeamRoutes = {
  JoinWorkshop: { email?: string } | undefined;
  Invite: Invite;
  Team: undefined;
  Mechanic: { mechanicId: string };
};

type WorkshopsRoutes = {
  WorkshopProfile: undefined;
  BookingRules: undefined;
  ClosedDates: undefined;
  StrandedAppointments: undefined;
};

export type TabRoutes = {
  Garage: undefined;
  Directory: undefined;
  MyAppointments: undefined;
  Advisor: undefined;
  WorkshopHome: undefined;
  CustomerBook: undefined;
  Agenda: AgendaParams | undefined;
  Orders: OrdersParams | undefined;
  Inventory: InventoryRoutes['Inventory'];
  More: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  WorkshopSetUp: undefined;
} & AccountsRoutes &
  AdvisorRoutes &
  AppointmentsRoutes &
  CustomersRoutes &
  DirectoryRoutes &
  ImportsRoutes &
  InquiriesRoutes &
  InventoryRoutes &
  MediaRoutes &
  MotorcyclesRoutes &
  OrdersRoutes &
  OutboxRoutes &
  ProfileRoutes &
  SafetyRoutes &
  SearchRoutes &
  TeamRoutes &
  WorkshopsRoutes;

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export type ScreenEntry = {
  [Name in keyof Routes]: {
    name: Name;
    component(props: RouteProps<Name>): ReactNode;
    access: Access | Access[] | 'signedOut';
    /** A form slides up. */
    isForm?: boolean;
  };
}[keyof Routes];

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
