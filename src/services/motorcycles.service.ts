import {
  MAX_GARAGE_SIZE,
  type CareIntervals,
  type ItemsPage,
  type Mileage,
  type MileageCorrection,
  type Motorcycle,
  type MotorcycleEdit,
  type NewMotorcycle,
  type NewServiceRecord,
  type ServiceRecord,
  type ServiceRecordEdit,
} from '@guaya/domain';
import { get, post, put, remove, type ReadCall, type WriteCall } from './calls';

const RECORDS_A_PAGE = 100;

export const motorcycleCalls = {
  list: (): ReadCall<ItemsPage<Motorcycle>> =>
    get('motorcycles', '/motorcycles', { limit: MAX_GARAGE_SIZE }),
  one: (id: string): ReadCall<Motorcycle> =>
    get('motorcycles', `/motorcycles/${id}`),
  add: (motorcycle: NewMotorcycle): WriteCall<Motorcycle> =>
    post(['motorcycles'], '/motorcycles', motorcycle),
  edit: (id: string, edit: MotorcycleEdit): WriteCall<Motorcycle> =>
    put(['motorcycles'], `/motorcycles/${id}`, edit),
  remove: (id: string): WriteCall<void> =>
    remove(['motorcycles', 'appointments', 'inquiries'], `/motorcycles/${id}`),
  updateMileage: (id: string, mileage: Mileage): WriteCall<Motorcycle> =>
    post(['motorcycles'], `/motorcycles/${id}/mileage`, mileage),
  undoMileage: (id: string, mileage: Mileage): WriteCall<Motorcycle> =>
    post(['motorcycles'], `/motorcycles/${id}/mileage/undo`, mileage),
  correctMileage: (
    id: string,
    correction: MileageCorrection,
  ): WriteCall<Motorcycle> =>
    post(['motorcycles'], `/motorcycles/${id}/mileage/correction`, correction),
  setIntervals: (
    id: string,
    intervals: Partial<CareIntervals>,
  ): WriteCall<Motorcycle> =>
    put(['motorcycles'], `/motorcycles/${id}/intervals`, intervals),

  records: (id: string): ReadCall<ItemsPage<ServiceRecord>> =>
    get('motorcycles', `/motorcycles/${id}/records`, { limit: RECORDS_A_PAGE }),
  record: (id: string, recordId: string): ReadCall<ServiceRecord> =>
    get('motorcycles', `/motorcycles/${id}/records/${recordId}`),
  addRecord: (id: string, record: NewServiceRecord): WriteCall<ServiceRecord> =>
    post(['motorcycles'], `/motorcycles/${id}/records`, record),
  editRecord: (
    id: string,
    recordId: string,
    edit: ServiceRecordEdit,
  ): WriteCall<ServiceRecord> =>
    put(['motorcycles'], `/motorcycles/${id}/records/${recordId}`, edit),
  removeRecord: (id: string, recordId: string): WriteCall<void> =>
    remove(['motorcycles'], `/motorcycles/${id}/records/${recordId}`),
};
