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
import { get, post, put, remove, type Call } from './calls';

const RECORDS_A_PAGE = 100;

export const motorcycleCalls = {
  list: (): Call<ItemsPage<Motorcycle>> =>
    get('/motorcycles', { limit: MAX_GARAGE_SIZE }),
  add: (motorcycle: NewMotorcycle): Call<Motorcycle> =>
    post('/motorcycles', motorcycle),
  edit: (id: string, edit: MotorcycleEdit): Call<Motorcycle> =>
    put(`/motorcycles/${id}`, edit),
  remove: (id: string): Call<void> => remove(`/motorcycles/${id}`),
  updateMileage: (id: string, mileage: Mileage): Call<Motorcycle> =>
    post(`/motorcycles/${id}/mileage`, mileage),
  undoMileage: (id: string, mileage: Mileage): Call<Motorcycle> =>
    post(`/motorcycles/${id}/mileage/undo`, mileage),
  correctMileage: (
    id: string,
    correction: MileageCorrection,
  ): Call<Motorcycle> =>
    post(`/motorcycles/${id}/mileage/correction`, correction),
  setIntervals: (id: string, intervals: CareIntervals): Call<Motorcycle> =>
    put(`/motorcycles/${id}/intervals`, intervals),

  records: (id: string): Call<ItemsPage<ServiceRecord>> =>
    get(`/motorcycles/${id}/records`, { limit: RECORDS_A_PAGE }),
  addRecord: (id: string, record: NewServiceRecord): Call<ServiceRecord> =>
    post(`/motorcycles/${id}/records`, record),
  editRecord: (
    id: string,
    recordId: string,
    edit: ServiceRecordEdit,
  ): Call<ServiceRecord> => put(`/motorcycles/${id}/records/${recordId}`, edit),
  removeRecord: (id: string, recordId: string): Call<void> =>
    remove(`/motorcycles/${id}/records/${recordId}`),
};
