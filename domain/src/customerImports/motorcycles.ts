import { readBrandAndLine } from '../customers/brandAndLine';
import {
  customerMotorcycleFieldsSchema,
  type CustomerMotorcycleFields,
} from '../customers/schemas';
import { RowReader } from './RowReader';
import { withoutPlates } from './values';

type MotorcycleDetails = Omit<CustomerMotorcycleFields, 'plate'>;

export const DETAIL_COLUMNS = [
  'brand',
  'model',
  'year',
  'color',
  'currentKm',
] as const;

export const NO_DETAILS: MotorcycleDetails = {
  brand: null,
  model: null,
  year: null,
  color: null,
  currentKm: null,
};

const { shape } = customerMotorcycleFieldsSchema;
const nameSchema = customerMotorcycleFieldsSchema.pick({
  brand: true,
  model: true,
});

/** A column that stands alone may hold both the brand and the line. */
function readName(
  reader: RowReader,
): Pick<MotorcycleDetails, 'brand' | 'model'> | null {
  if (reader.hasColumn('brand') && reader.hasColumn('model')) {
    return {
      brand: reader.one('brand', text => shape.brand.safeParse(text).data),
      model: reader.one('model', text => shape.model.safeParse(text).data),
    };
  }
  return reader.one(
    reader.hasColumn('brand') ? 'brand' : 'model',
    text =>
      nameSchema.safeParse(readBrandAndLine(withoutPlates(text).rest)).data,
  );
}

export function readDetails(reader: RowReader): MotorcycleDetails {
  return {
    ...NO_DETAILS,
    ...readName(reader),
    year: reader.one('year', text => shape.year.safeParse(text).data),
    color: reader.one('color', text => shape.color.safeParse(text).data),
    currentKm: reader.one(
      'currentKm',
      (text, cell) =>
        shape.currentKm.safeParse(
          typeof cell === 'number'
            ? Math.round(cell)
            : text.replace(/kms?\.?$/i, ''),
        ).data,
    ),
  };
}
